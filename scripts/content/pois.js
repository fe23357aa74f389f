import * as v from 'valibot';
import { poiSchema } from '../../src/content/contentSchema.js';
import { addPoiMediaKeys } from './mediaKeys.js';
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

function createPoiSourceSchema(ids) {
  const keyFigureSchema = createRecordSchema(poiSchema.entries.key_figures.item.entries);
  return createRecordSchema({
    ...omitFields(poiSchema, DERIVED_POI_FIELDS),
    category_id: createReferenceSchema(ids.categories, 'category'),
    municipality_id: createReferenceSchema(ids.municipalities, 'municipality'),
    is_approximate: v.optional(v.boolean(), false),
    key_figures: v.optional(v.array(keyFigureSchema), []),
    artwork: v.optional(createReferenceSchema(ids.scenes, 'illustration')),
    diagram: v.optional(v.picklist(ids.diagrams)),
    sources: sourceListSchema,
  });
}

function buildPoi({ id, data, addIssue }, { ids, categories, geometry, suppliedMedia }) {
  if (data.is_approximate && !data.address) {
    addIssue(['is_approximate'], 'An approximate place needs an "address", for directions.');
  }
  const category = categories.find((candidate) => candidate.id === data.category_id);
  const artwork = data.artwork ?? category?.artwork;
  const poi = {
    id,
    ...data,
    is_inclined_plane: geometry.lifts?.some(({ properties }) => properties.id === id),
    artwork,
    // For the gallery and quest stops, a scene drawn for this place replaces the generic one.
    scene: ids.scenes.includes(id) ? id : artwork,
  };
  return addPoiMediaKeys(poi, suppliedMedia);
}

/** Reports the issues of the place `records`, and returns the places with their derived fields. */
export function buildPois(records, context) {
  return parseRecords(records, createPoiSourceSchema(context.ids)).map((record) =>
    buildPoi(record, context),
  );
}
