import * as v from 'valibot';
import { createRecordSchema } from './sourceFields.js';
import { parseRecord } from './validation.js';

// The speech script is matched word by word, so any other entry would never apply.
const wordSchema = v.pipe(
  v.string(),
  v.regex(/^\p{L}+$/u, 'An entry is one word, without spaces or hyphens.'),
);
const respellingsSchema = v.optional(v.record(wordSchema, v.string()), {});

const pronunciationsSchema = createRecordSchema({
  respellings: respellingsSchema,
  polish_respellings: respellingsSchema,
  polish_words: v.optional(v.array(wordSchema), []),
});

export function buildPronunciations(record) {
  return parseRecord(record, pronunciationsSchema);
}
