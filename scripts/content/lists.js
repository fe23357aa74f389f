// The two files that hold a list of records: categories.yaml and municipalities.yaml.
import * as v from 'valibot';
import { categorySchema, municipalitySchema } from '../../src/content/contentSchema.js';
import { HUES } from '../../src/shared/theme/tokens.js';
import { ICON_NAMES } from '../iconFont.js';
import {
  createRecordSchema,
  createReferenceSchema,
  createUniqueListSchema,
} from './sourceFields.js';
import { parseRecord } from './validation.js';

function parseList(record, entries) {
  const schema = createUniqueListSchema(createRecordSchema(entries), (item) => item?.id);
  return parseRecord(record, schema) ?? [];
}

export function buildCategories(record, { ids }) {
  return parseList(record, {
    ...categorySchema.entries,
    icon: createReferenceSchema(ICON_NAMES, 'icon'),
    color: v.picklist(HUES),
    artwork: createReferenceSchema(ids.scenes, 'illustration'),
  });
}

export function buildMunicipalities(record) {
  return parseList(record, municipalitySchema.entries);
}
