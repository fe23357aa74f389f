import { deburr } from 'es-toolkit/string/deburr';

/** Trims `text` and replaces each run of white space with one space. */
export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Folds case, accents (including ł) and white space. */
export function normalizeSearchText(text) {
  // `deburr` loops over every character, so it receives only those outside ASCII.
  return collapseWhitespace(text.toLowerCase().replace(/[^ -~]/g, deburr));
}

/** A Polish line never ends with a one-letter word, and no line starts with the separator "·". */
export function insertNoBreakSpaces(text) {
  return text.replace(/(?<=^|[\s(„])([aiouwz]) | (?=·)/gi, '$1\u00a0');
}
