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
    const classificationWords = typeWords + categoryWords;
    const allWords = titleWords + localityWords + classificationWords;
    return {
      poi,
      categoryId: poi.category_id,
      titleWords,
      localityWords,
      classificationWords,
      allWords,
    };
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

function findOriginIn(entries, fieldName, namePrefixes, prefixes) {
  const entry = entries.find((candidate) =>
    namePrefixes.some((prefix) => candidate[fieldName].includes(prefix)),
  );
  return (
    entry && {
      poi: entry.poi,
      isLocality: fieldName === 'localityWords',
      otherPrefixes: prefixes.filter((prefix) => !entry[fieldName].includes(prefix)),
    }
  );
}

/** Returns `{ poi, isLocality, otherPrefixes }` for the locality or poi that `prefixes` name. */
function findOrigin({ entries }, prefixes) {
  // A word such as "castle" names a type or category, though titles contain it too.
  const namePrefixes = prefixes.filter(
    (prefix) => !entries.some(({ classificationWords }) => classificationWords.includes(prefix)),
  );
  return (
    findOriginIn(entries, 'localityWords', namePrefixes, prefixes) ??
    findOriginIn(entries, 'titleWords', namePrefixes, prefixes)
  );
}

/**
 * Returns `{ pois }` as `searchPois` finds them. If it finds none for a query such as "campsite
 * Miłomłyn", they are the campsites by distance from there, with `origin` as `{ poi, isLocality }`.
 */
export function searchWithFallback(searchIndex, { query, categoryIds }) {
  const prefixes = parseQuery(query, searchIndex.vocabulary);
  const pois = findMatches(searchIndex, prefixes, categoryIds);
  const origin = pois.length === 0 && findOrigin(searchIndex, prefixes);
  const nearbyPois = origin ? findMatches(searchIndex, origin.otherPrefixes, categoryIds) : [];
  return nearbyPois.length > 0
    ? { pois: sortByDistance(nearbyPois, origin.poi), origin }
    : { pois };
}
