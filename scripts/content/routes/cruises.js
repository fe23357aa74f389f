import * as v from 'valibot';
import { cruiseSchema } from '../../../src/content/contentSchema.js';
import {
  createRecordSchema,
  createReferenceSchema,
  createUniqueListSchema,
  omitFields,
} from '../sourceFields.js';
import { parseRecords } from '../validation.js';
import { deriveRouteFields } from './routeFields.js';
import { resolveStop, selectLine } from './routeReferences.js';
import { createRouteSourceEntries, DERIVED_ROUTE_FIELDS } from './routeSourceSchema.js';
import { measureWaypoints } from './waypoints.js';

const MILLISECONDS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;

function createCruiseSourceSchema(context) {
  const poiIdsSchema = createUniqueListSchema(createReferenceSchema(context.ids.pois, 'place'));
  return createRecordSchema({
    ...omitFields(cruiseSchema, DERIVED_ROUTE_FIELDS),
    ...createRouteSourceEntries(context),
    is_round_trip: v.optional(v.boolean(), false),
    port_object_ids: v.pipe(poiIdsSchema, v.minLength(1)),
    stop_object_ids: v.optional(poiIdsSchema, []),
  });
}

// Date parsing rolls 31 September over to 1 October.
function isCalendarDate(isoDate) {
  return new Date(isoDate).toISOString().startsWith(isoDate);
}

function checkSeason({ data, addIssue }) {
  for (const fieldName of ['season_from', 'season_to']) {
    if (!isCalendarDate(data[fieldName])) {
      addIssue([fieldName], `The date ${data[fieldName]} does not exist.`);
    }
  }
  if (data.season_to < data.season_from) {
    addIssue(['season_to'], `The season ends before it starts (${data.season_from}).`);
  }
  // The app compares only months and days, and labels the season with the year of its start.
  if (Date.parse(data.season_to) - Date.parse(data.season_from) >= MILLISECONDS_PER_YEAR) {
    const message = `The season ends a year or more after it starts (${data.season_from}).`;
    addIssue(['season_to'], `${message} Update the year in both dates.`);
  }
}

function createCourse(record, stops, context) {
  if (!record.data.line) return { line: [], waypoints: [] };
  const line = selectLine(record, context);
  const addStopIssue = (index, message) => record.addIssue(['stop_object_ids', index], message);
  return line && { line, waypoints: measureWaypoints(line, stops, addStopIssue) };
}

function buildCruise(record, context) {
  const { id, data } = record;
  checkSeason(record);
  const ports = data.port_object_ids.map((poiId) => resolveStop(poiId, context.pois));
  const stops = data.stop_object_ids.map((poiId) => resolveStop(poiId, context.pois));
  const routePois = [...ports, ...stops];
  if (routePois.includes(undefined)) return undefined;
  const course = createCourse(record, stops, context);
  if (!course) return undefined;
  const waterCourse = { ...course, routePois, isWater: true, isSchematic: false };
  return { id, ...data, ...deriveRouteFields(record, waterCourse, context) };
}

/** Returns the valid cruises. A cruise that names a place with an invalid file is left out. */
export function buildCruises(records, context) {
  return parseRecords(records, createCruiseSourceSchema(context))
    .map((record) => buildCruise(record, context))
    .filter(Boolean);
}
