import { omit } from 'es-toolkit/object';
import { closest, distance } from 'fastest-levenshtein';
import * as v from 'valibot';
import { REGION_BOUNDS } from '../../src/shared/utils/geo.js';

export const ID_RULE = 'An id has only the letters a-z, digits and single hyphens.';

const MAX_SUGGESTION_EDIT_DISTANCE = 3;
const { south, north, west, east } = REGION_BOUNDS;

function formatSuggestion(value, candidates) {
  const candidate = closest(value.toLowerCase(), candidates);
  const isSimilar =
    candidate !== undefined &&
    distance(value.toLowerCase(), candidate) <=
      Math.min(MAX_SUGGESTION_EDIT_DISTANCE, value.length / 2);
  return isSimilar ? ` Did you mean "${candidate}"?` : '';
}

function isInRegion(lat, lon) {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

function findPositionIssues({ lat, lon }) {
  if (typeof lat !== 'number' || typeof lon !== 'number' || isInRegion(lat, lon)) return [];
  if (isInRegion(lon, lat)) {
    const message = `Latitude and longitude are swapped. Write lat: ${lon} and lon: ${lat}.`;
    return [{ key: 'lat', message }];
  }
  const region = `lat ${south} to ${north}, lon ${west} to ${east}`;
  const message = `The position ${lat}, ${lon} is outside the region (${region}).`;
  return [{ key: isInRegion(lat, west) ? 'lon' : 'lat', message }];
}

function findUnknownFieldIssues(data, fieldNames) {
  return Object.keys(data)
    .filter((key) => !fieldNames.includes(key))
    .map((key) => ({
      key,
      // YAML reads `{ lat: 53,97 }` as the two fields `lat: 53` and `97`.
      message: /^\d+$/.test(key)
        ? 'Unknown field. If this is part of a number, replace the decimal comma with a point.'
        : `Unknown field.${formatSuggestion(key, fieldNames)}`,
    }));
}

/** An object schema that reports every unknown field, and a `lat`, `lon` outside the region. */
export function createRecordSchema(entries) {
  const fieldNames = Object.keys(entries);
  return v.pipe(
    v.looseObject(entries),
    v.rawCheck(({ dataset: { value: data }, addIssue }) => {
      if (typeof data !== 'object' || data === null) return;
      const issues = [...findUnknownFieldIssues(data, fieldNames), ...findPositionIssues(data)];
      for (const { key, message } of issues) {
        const pathItem = { type: 'object', origin: 'key', input: data, key, value: data[key] };
        addIssue({ message, path: [pathItem] });
      }
    }),
  );
}

export function describeBrokenReference(id, ids, noun) {
  return `Broken reference: there is no ${noun} "${id}".${formatSuggestion(id, ids)}`;
}

/**
 * A string that is one of `ids`; `noun` names the referenced kind of record in the message.
 * `ids` is undefined when their file is unreadable, and then every string is accepted.
 */
export function createReferenceSchema(ids, noun) {
  return v.pipe(
    v.string(),
    v.check(
      (id) => ids === undefined || ids.includes(id),
      ({ input }) => describeBrokenReference(input, ids, noun),
    ),
  );
}

/** An array of `itemSchema` in which no two items have the same `getId(item)`. */
export function createUniqueListSchema(itemSchema, getId = (item) => item) {
  return v.pipe(
    v.array(itemSchema),
    v.checkItems(
      (item, index, items) => items.findIndex((other) => getId(other) === getId(item)) === index,
      ({ input }) => `Duplicate id "${getId(input)}": it is already in this list.`,
    ),
  );
}

/** Returns the entries of an app schema without the fields that the build derives. */
export function omitFields(schema, fieldNames) {
  return omit(schema.entries, fieldNames);
}

export const sourceListSchema = v.pipe(
  v.array(v.pipe(v.string(), v.nonEmpty())),
  v.minLength(1, 'Name at least one source.'),
);
