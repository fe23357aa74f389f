import * as v from 'valibot';
import { createRecordSchema, createReferenceSchema, sourceListSchema } from '../sourceFields.js';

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
