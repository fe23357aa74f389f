import * as v from 'valibot';
import { poiSchema } from '../../src/content/contentSchema.js';
import {
  createRecordSchema,
  createReferenceSchema,
  omitFields,
  sourceListSchema,
} from './sourceFields.js';
import { parseRecords } from './validation.js';

const DERIVED_POI_FIELDS = [
  'id',
  'is_inclined_plane',
  'audio_pl',
  'audio_en',
  'photo_keys',
  'media_credits',
];

/** Returns the valid places, without their media keys. */
export function buildPois(records, { ids, categories, geometry }) {
  const liftIds = new Set(geometry.lifts?.map(({ properties }) => properties.id));
  const keyFigureSchema = createRecordSchema(poiSchema.entries.key_figures.item.entries);
  const schema = createRecordSchema({
    ...omitFields(poiSchema, DERIVED_POI_FIELDS),
    category_id: createReferenceSchema(ids.categories, 'category'),
    municipality_id: createReferenceSchema(ids.municipalities, 'municipality'),
    is_approximate: v.optional(v.boolean(), false),
    key_figures: v.optional(v.array(keyFigureSchema), []),
    artwork: v.optional(createReferenceSchema(ids.scenes, 'illustration')),
    sources: sourceListSchema,
  });
  return parseRecords(records, schema).map(({ id, data }) => ({
    id,
    ...data,
    is_inclined_plane: liftIds.has(id),
    artwork: data.artwork ?? categories.find(({ id }) => id === data.category_id)?.artwork,
  }));
}
