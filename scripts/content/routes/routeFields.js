import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { uniq } from 'es-toolkit/array';
import { round } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import * as v from 'valibot';
import { createRecordSchema, createReferenceSchema, sourceListSchema } from '../sourceFields.js';
import { createLevelProfile } from './levelProfile.js';
import { measureLengthKm, projectPosition, sampleLine, sliceLine } from './lineMeasures.js';
import { attachNarrations, findNarrationGaps } from './narrations.js';

const MUNICIPALITY_SAMPLE_INTERVAL_KM = 0.25;
const MAX_LINE_END_OFFSET_KM = 1;
const MIN_LENGTH_KM = 0.05;
const COORDINATE_DECIMALS = 5;
const KM_DECIMALS = 3;

export const DERIVED_ROUTE_FIELDS = [
  'id',
  'geometry',
  'is_schematic',
  'waypoints',
  'level_profile',
  'route_narrations',
  'municipality_ids',
];

/**
 * A place id, or a position `{ name, lat, lon }`. A position with an `object_id` is the point from
 * which that place is seen, for a place that the route must not enter, such as a lake.
 */
export function createStopSchema(ids) {
  const poiIdSchema = createReferenceSchema(ids.pois, 'place');
  const positionSchema = createRecordSchema({
    name: v.string(),
    lat: v.number(),
    lon: v.number(),
    object_id: v.optional(poiIdSchema),
  });
  return v.lazy((input) => (typeof input === 'object' ? positionSchema : poiIdSchema));
}

/** Returns the schema entries of the source fields that trails and cruises share. */
export function createRouteSourceEntries({ ids, geometry }) {
  const lineIds = geometry.lines?.map(({ properties }) => properties.id);
  const lineSchema = createRecordSchema({
    id: createReferenceSchema(lineIds, 'line'),
    from: v.optional(createStopSchema(ids)),
    to: v.optional(createStopSchema(ids)),
  });
  return {
    line: v.optional(lineSchema),
    max_narration_gap_km: v.optional(v.pipe(v.number(), v.minValue(0))),
    artwork: createReferenceSchema(ids.scenes, 'illustration'),
    sources: sourceListSchema,
  };
}

/** Returns the place or position that `stop` names; undefined for a place whose file is invalid. */
export function resolveStop(stop, pois) {
  if (typeof stop === 'string') return pois.find((poi) => poi.id === stop);
  if (!stop.object_id) return stop;
  const poi = resolveStop(stop.object_id, pois);
  return poi && { ...poi, lat: stop.lat, lon: stop.lon };
}

/** Returns the part of a line that the record's `line` field selects; undefined after an issue. */
export function selectLine({ data, addIssue }, { geometry, pois }) {
  const feature = geometry.lines?.find(({ properties }) => properties.id === data.line.id);
  if (!feature) return undefined;
  const line = feature.geometry.coordinates;
  const measureEnd = (fieldName, defaultKm) => {
    if (data.line[fieldName] === undefined) return defaultKm;
    const position = resolveStop(data.line[fieldName], pois);
    if (!position) return undefined;
    const { km, offsetKm } = projectPosition(line, position);
    if (offsetKm <= MAX_LINE_END_OFFSET_KM) return km;
    const limitText = `the maximum is ${MAX_LINE_END_OFFSET_KM} km`;
    addIssue(['line', fieldName], `This is ${offsetKm.toFixed(1)} km from the line; ${limitText}.`);
    return undefined;
  };
  const startKm = measureEnd('from', 0);
  const endKm = measureEnd('to', measureLengthKm(line));
  if (startKm === undefined || endKm === undefined) return undefined;
  if (Math.abs(endKm - startKm) >= MIN_LENGTH_KM) return sliceLine(line, startKm, endKm);
  addIssue(['line'], 'The route has no length: "from" and "to" are at the same point of the line.');
  return undefined;
}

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
    .filter((vertex, index, vertices) => index === 0 || `${vertex}` !== `${vertices[index - 1]}`);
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
