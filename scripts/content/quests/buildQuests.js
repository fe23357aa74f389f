import { pick } from 'es-toolkit/object';
import { parseRecords } from '../validation.js';
import { findQuestIssues } from './questChecks.js';
import { createQuestSourceSchema } from './questSourceSchema.js';
import { findStopIssues } from './stopChecks.js';

const INHERITED_POI_FIELDS = ['lat', 'lon', 'is_approximate'];

function buildStop({ data, addIssue }, stopIndex, { pois }) {
  const stop = data.stops[stopIndex];
  const poi = pois.find(({ id }) => id === stop.object_id);
  if (!poi) return undefined;
  for (const { fieldPath, message } of findStopIssues(stop, poi)) {
    addIssue(['stops', stopIndex, ...fieldPath], message);
  }
  return { ...pick(poi, INHERITED_POI_FIELDS), artwork: poi.scene, ...stop, order: stopIndex + 1 };
}

function buildQuest(record, context) {
  const { id, data, addIssue } = record;
  const trail = context.trails.find((candidate) => candidate.id === data.trail_id);
  for (const { fieldPath, message } of findQuestIssues(data, trail)) addIssue(fieldPath, message);
  const stops = data.stops.map((stop, stopIndex) => buildStop(record, stopIndex, context));
  return stops.includes(undefined) ? undefined : { id, ...data, stops };
}

/**
 * Reports the issues of the quest `records`, and returns the quests with their derived fields.
 * A quest that names a place with an invalid file is left out.
 */
export function buildQuests(records, context) {
  return parseRecords(records, createQuestSourceSchema(context.ids))
    .map((record) => buildQuest(record, context))
    .filter(Boolean);
}
