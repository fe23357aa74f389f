import { round } from 'es-toolkit/math';
import * as v from 'valibot';
import { trailSchema } from '../../../src/content/contentSchema.js';
import { createRecordSchema, createUniqueListSchema, omitFields } from '../sourceFields.js';
import { parseRecords } from '../validation.js';
import { measureLengthKm } from './lineMeasures.js';
import { deriveRouteFields } from './routeFields.js';
import { resolveStop, selectLine } from './routeReferences.js';
import {
  createRouteSourceEntries,
  createStopSchema,
  DERIVED_ROUTE_FIELDS,
} from './routeSourceSchema.js';
import { joinStops, measureWaypoints } from './waypoints.js';

const SCHEMATIC_ONLY_FIELDS = ['length_km', 'is_loop'];
const TYPES_BY_ACTIVITY = { boat: 'water', kayak: 'water', bike: 'land', walk: 'land' };

function createTrailSourceSchema(context) {
  return createRecordSchema({
    ...omitFields(trailSchema, [...DERIVED_ROUTE_FIELDS, 'object_ids']),
    ...createRouteSourceEntries(context),
    stops: v.pipe(
      createUniqueListSchema(createStopSchema(context.ids), (stop) => stop?.object_id ?? stop),
      v.minLength(2),
    ),
    length_km: v.optional(trailSchema.entries.length_km),
    is_loop: v.optional(v.boolean()),
    is_devised: v.optional(v.boolean(), false),
  });
}

function checkType({ data, addIssue }) {
  const expectedType = TYPES_BY_ACTIVITY[data.activity];
  if (data.type !== expectedType) {
    addIssue(['type'], `The activity is "${data.activity}". Write type: ${expectedType}.`);
  }
}

function createSchematicCourse({ data, addIssue }, stops) {
  const course = joinStops(stops, { isLoop: data.is_loop });
  if (measureLengthKm(course.line) > 0) return course;
  addIssue(['stops'], 'The route has no length: all stops have the same position.');
  return undefined;
}

function createSurveyedCourse(record, stops, context) {
  const invalidFieldPaths = [
    ...SCHEMATIC_ONLY_FIELDS.filter((name) => name in record.data).map((name) => [name]),
    ...stops.flatMap((stop, index) => (stop.id ? [] : [['stops', index]])),
  ];
  for (const fieldPath of invalidFieldPaths) {
    record.addIssue(fieldPath, 'This applies only to a trail without a "line". Remove it.');
  }
  const line = selectLine(record, context);
  if (!line || invalidFieldPaths.length > 0) return undefined;
  const addStopIssue = (index, message) => record.addIssue(['stops', index], message);
  return { line, waypoints: measureWaypoints(line, stops, addStopIssue) };
}

function buildTrail(record, context) {
  const { id, data } = record;
  checkType(record);
  const stops = data.stops.map((stop) => resolveStop(stop, context.pois));
  if (stops.includes(undefined)) return undefined;
  const isSchematic = !data.line;
  const course = isSchematic
    ? createSchematicCourse(record, stops)
    : createSurveyedCourse(record, stops, context);
  if (!course) return undefined;
  const routePois = stops.filter((stop) => stop.id);
  const isWater = data.type === 'water';
  return {
    id,
    ...data,
    length_km: data.length_km ?? round(measureLengthKm(course.line), 1),
    object_ids: routePois.map((poi) => poi.id),
    ...deriveRouteFields(record, { ...course, routePois, isWater, isSchematic }, context),
  };
}

/** Returns the valid trails. A trail that names a place with an invalid file is left out. */
export function buildTrails(records, context) {
  return parseRecords(records, createTrailSourceSchema(context))
    .map((record) => buildTrail(record, context))
    .filter(Boolean);
}
