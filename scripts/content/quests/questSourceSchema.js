import * as v from 'valibot';
import { poiSchema, questSchema } from '../../../src/content/contentSchema.js';
import {
  createRecordSchema,
  createReferenceSchema,
  createUniqueListSchema,
  omitFields,
  sourceListSchema,
} from '../sourceFields.js';
import { calculationSchema } from './numberAnswer.js';

const DEFAULT_RADIUS_METERS = 50;

// Fields that only the build reads, by task type.
const BUILD_ONLY_ENTRIES = {
  arrive: {
    place_radius_m: v.pipe(v.number(), v.minValue(0)),
    accuracy_m: v.optional(poiSchema.entries.accuracy_m),
  },
  choice: {},
  number: { calculation: v.optional(calculationSchema) },
};

function createStopSourceSchema(stopSchema, ids) {
  const { entries } = stopSchema;
  return createRecordSchema({
    ...omitFields(stopSchema, ['order']),
    ...BUILD_ONLY_ENTRIES[entries.task_type.literal],
    object_id: createReferenceSchema(ids.pois, 'place'),
    lat: v.optional(entries.lat),
    lon: v.optional(entries.lon),
    is_approximate: v.optional(entries.is_approximate),
    radius_m: v.optional(entries.radius_m, DEFAULT_RADIUS_METERS),
    artwork: v.optional(createReferenceSchema(ids.scenes, 'illustration')),
  });
}

/** Returns the schema of a file in content/quests. `ids` lists the ids that it may reference. */
export function createQuestSourceSchema(ids) {
  const artwork = createReferenceSchema(ids.scenes, 'illustration');
  const stopSchemas = questSchema.entries.stops.item.options.map((stopSchema) =>
    createStopSourceSchema(stopSchema, ids),
  );
  return createRecordSchema({
    ...omitFields(questSchema, ['id']),
    trail_id: createReferenceSchema(ids.trails, 'trail'),
    artwork,
    guide_artwork: artwork,
    badge_artwork: artwork,
    stops: createUniqueListSchema(v.variant('task_type', stopSchemas), (stop) => stop?.id),
    sources: sourceListSchema,
  });
}
