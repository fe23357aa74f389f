import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { uniq } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { createLevelProfile } from './levelProfile.js';
import { measureLengthKm, sampleLine } from './lineMeasures.js';
import { attachNarrations, findNarrationGaps } from './narrations.js';

const MUNICIPALITY_SAMPLE_INTERVAL_KM = 0.25;
const COORDINATE_DECIMALS = 5;
const KM_DECIMALS = 3;

function findMunicipalityIds(line, routePois, boundaries) {
  const samples = line.length > 0 ? sampleLine(line, MUNICIPALITY_SAMPLE_INTERVAL_KM) : [];
  const crossedIds = samples.flatMap((sample) =>
    boundaries
      .filter((boundary) => booleanPointInPolygon(sample, boundary))
      .map(({ properties }) => properties.id),
  );
  return uniq([...crossedIds, ...routePois.map((poi) => poi.municipality_id)]);
}

function checkNarrationGaps({ data, addIssue }, route) {
  const maxGapKm = data.max_narration_gap_km ?? Infinity;
  for (const [startKm, endKm] of findNarrationGaps(route, maxGapKm)) {
    addIssue(
      ['max_narration_gap_km'],
      `No story from km ${startKm.toFixed(1)} to km ${endKm.toFixed(1)}, which is more than ` +
        `${maxGapKm} km. Add a narration or a place there.`,
    );
  }
}

function roundKm(item) {
  return { ...item, km: round(item.km, KM_DECIMALS) };
}

function formatGeometry(line) {
  return line
    .map(([lon, lat]) => [round(lat, COORDINATE_DECIMALS), round(lon, COORDINATE_DECIMALS)])
    .filter((vertex, index, vertices) => !isEqual(vertex, vertices[index - 1]));
}

/** Returns the derived fields that trails and cruises share. `course.line` may be empty. */
export function deriveRouteFields(record, course, context) {
  const { line, waypoints, routePois, isWater, isSchematic } = course;
  const { lifts = [], municipalities = [] } = context.geometry;
  const isOnWaterLine = isWater && !isSchematic && line.length > 0;
  const narrations = isOnWaterLine ? attachNarrations(line, context.narrations) : [];
  checkNarrationGaps(record, { waypoints, narrations, lengthKm: measureLengthKm(line) });
  return {
    geometry: formatGeometry(line),
    is_schematic: isSchematic,
    waypoints: waypoints.map(roundKm),
    level_profile: isOnWaterLine ? createLevelProfile(line, lifts) : [],
    route_narrations: narrations.map((narration) => roundKm(omit(narration, ['sources']))),
    municipality_ids: findMunicipalityIds(line, routePois, municipalities),
    sources: uniq([record.data, ...narrations].flatMap(({ sources }) => sources)),
  };
}
