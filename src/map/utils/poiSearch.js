import { memoize } from 'es-toolkit/function/memoize';
import { sortByDistance } from './poiOrder.js';
import { createVocabulary, createWordList, parseQuery } from './searchWords.js';

function hasEveryPrefix(wordList, prefixes) {
  // An indexed loop: without a JIT, a callback per poi costs more than the comparison.
  for (let index = 0; index < prefixes.length; index += 1) {
    if (!wordList.includes(prefixes[index])) return false;
  }
  return true;
}

/** Returns `{ entries, vocabulary }`, with one entry per poi. The entries may be reordered. */
export function createSearchIndex(pois, categories = []) {
  // Many pois share a type or a locality.
  const getWordList = memoize(createWordList);
  const categoryWordsById = new Map(
    categories.map(({ id, name_pl, name_en, search_terms = [] }) => [
      id,
      getWordList([name_pl, name_en, ...search_terms].join(' ')),
    ]),
  );
  const entries = pois.map((poi) => {
    const titleWords = createWordList(`${poi.title_pl} ${poi.title_en}`);
    const localityWords = getWordList(poi.locality);
    const typeWords = getWordList(`${poi.type_pl} ${poi.type_en}`);
    const categoryWords = categoryWordsById.get(poi.category_id) ?? '';
    const allWords = titleWords + localityWords + typeWords + categoryWords;
    return { poi, categoryId: poi.category_id, titleWords, localityWords, allWords };
  });
  const titleWordLists = entries.map((entry) => entry.titleWords);
  // The cache holds each distinct locality, type and category once.
  const otherWordLists = [...getWordList.cache.values()];
  return { entries, vocabulary: createVocabulary(titleWordLists.concat(otherWordLists)) };
}

function findMatches({ entries, isByDistance }, prefixes, categoryIds) {
  const categoryIdSet = categoryIds.length > 0 ? new Set(categoryIds) : null;
  const primaryMatches = [];
  const secondaryMatches = [];
  for (const entry of entries) {
    if (categoryIdSet && !categoryIdSet.has(entry.categoryId)) continue;
    if (!hasEveryPrefix(entry.allWords, prefixes)) continue;
    if (isByDistance || hasEveryPrefix(entry.titleWords, prefixes)) {
      primaryMatches.push(entry.poi);
    } else {
      secondaryMatches.push(entry.poi);
    }
  }
  return primaryMatches.concat(secondaryMatches);
}

/**
 * Returns the pois in `categoryIds` (empty means all) in which every word of `query` matches a
 * word of the title, type, locality or category. They keep the order of the index, except that
 * title matches come first unless it is sorted by distance.
 */
export function searchPois(searchIndex, { query, categoryIds }) {
  return findMatches(searchIndex, parseQuery(query, searchIndex.vocabulary), categoryIds);
}

/**
 * For a query such as "campsite Miłomłyn" that has no result. Returns `{ origin, pois }`: a poi in
 * the named locality, and the matches of the other words, nearest first. Otherwise returns null.
 */
export function searchNearLocality(searchIndex, { query, categoryIds }) {
  const prefixes = parseQuery(query, searchIndex.vocabulary);
  const matchesLocality = (entry, prefix) => entry.localityWords.includes(prefix);
  const originEntry = searchIndex.entries.find((entry) =>
    prefixes.some((prefix) => matchesLocality(entry, prefix)),
  );
  if (!originEntry) return null;
  const otherPrefixes = prefixes.filter((prefix) => !matchesLocality(originEntry, prefix));
  const origin = originEntry.poi;
  const pois = findMatches(searchIndex, otherPrefixes, categoryIds);
  return pois.length > 0 ? { origin, pois: sortByDistance(pois, origin) } : null;
}
