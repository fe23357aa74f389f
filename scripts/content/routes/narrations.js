import { sortBy, windowed } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import * as v from 'valibot';
import { trailSchema } from '../../../src/content/contentSchema.js';
import { addNarrationMediaKeys } from '../mediaKeys.js';
import { createRecordSchema, omitFields, sourceListSchema } from '../sourceFields.js';
import { parseRecords } from '../validation.js';
import { projectPosition } from './lineMeasures.js';

const MAX_OFFSET_METERS = 150;
const DERIVED_NARRATION_FIELDS = ['id', 'km', 'audio_pl', 'audio_en', 'media_credits'];

const narrationSourceSchema = createRecordSchema({
  ...omitFields(trailSchema.entries.route_narrations.item, DERIVED_NARRATION_FIELDS),
  lat: v.number(),
  lon: v.number(),
  sources: sourceListSchema,
});

function isNearLine({ offsetKm }) {
  return offsetKm * 1000 <= MAX_OFFSET_METERS;
}

/** Returns the valid narrations. One that no water route could ever play is an error. */
export function buildNarrations(records, { ids, geometry, suppliedMedia }) {
  const waterLines = geometry.lines
    ?.filter(({ properties }) => properties.type === 'water')
    .map((feature) => feature.geometry.coordinates);
  return parseRecords(records, narrationSourceSchema).map(({ id, data, addIssue }) => {
    if (ids.pois.includes(id)) {
      addIssue([], `Duplicate id "${id}": a place has it too. Rename this file.`);
    }
    if (waterLines && !waterLines.some((line) => isNearLine(projectPosition(line, data)))) {
      addIssue(['lat'], `The position is more than ${MAX_OFFSET_METERS} m from every water line.`);
    }
    return addNarrationMediaKeys({ id, ...data }, suppliedMedia);
  });
}

/** Returns the narrations that `line` passes, each with its `km`, in km order. */
export function attachNarrations(line, narrations) {
  const attached = narrations.flatMap((narration) => {
    const projection = projectPosition(line, narration);
    return isNearLine(projection)
      ? [{ ...omit(narration, ['lat', 'lon']), km: projection.km }]
      : [];
  });
  return sortBy(attached, ['km']);
}

/** Returns the `[startKm, endKm]` intervals longer than `maxGapKm` in which nothing is narrated. */
export function findNarrationGaps({ waypoints, narrations, lengthKm }, maxGapKm) {
  const kms = [0, lengthKm, ...[...waypoints, ...narrations].map(({ km }) => km)];
  const intervals = windowed(
    kms.toSorted((first, second) => first - second),
    2,
  );
  return intervals.filter(([startKm, endKm]) => endKm - startKm > maxGapKm);
}
