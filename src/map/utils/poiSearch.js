import { memoize } from 'es-toolkit/function/memoize';
import { normalizeSearchText } from '../../shared/utils/text.js';

/** Every word gets a leading space, so that `includes(' word')` is a test for a word prefix. */
function createWordList(text) {
  return ` ${normalizeSearchText(text.replace(/[-–—.,:;/()"„“”'’]/g, ' '))}`;
}

function hasEveryPrefix(wordList, prefixes) {
  // An indexed loop: without a JIT, a callback per poi costs more than the comparison.
  for (let index = 0; index < prefixes.length; index += 1) {
    if (!wordList.includes(prefixes[index])) return false;
  }
  return true;
}

/** Returns one entry per poi, in the same order. The entries may be reordered freely. */
export function createSearchIndex(pois, categories = []) {
  // Many pois share a type or a locality.
  const getWordList = memoize(createWordList);
  const categoryWordsById = new Map(
    categories.map(({ id, name_pl, name_en, search_terms = [] }) => [
      id,
      createWordList([name_pl, name_en, ...search_terms].join(' ')),
    ]),
  );
  return pois.map((poi) => {
    const titleWords = createWordList(`${poi.title_pl} ${poi.title_en}`);
    const otherWords = getWordList(`${poi.type_pl} ${poi.type_en}`) + getWordList(poi.locality);
    const allWords = titleWords + otherWords + (categoryWordsById.get(poi.category_id) ?? '');
    return { poi, categoryId: poi.category_id, titleWords, allWords };
  });
}

/**
 * Returns the pois in `categoryIds` (empty means all) in which every word of `query` starts a
 * word of the title, type, locality or category. Title matches come first; otherwise index order
 * is kept.
 */
export function searchPois(searchIndex, { query, categoryIds }) {
  const prefixes = createWordList(query).match(/ \S+/g) ?? [];
  const categoryIdSet = categoryIds.length > 0 ? new Set(categoryIds) : null;
  const titleMatches = [];
  const otherMatches = [];
  for (const entry of searchIndex) {
    if (categoryIdSet && !categoryIdSet.has(entry.categoryId)) continue;
    if (!hasEveryPrefix(entry.allWords, prefixes)) continue;
    const matches = hasEveryPrefix(entry.titleWords, prefixes) ? titleMatches : otherMatches;
    matches.push(entry.poi);
  }
  return titleMatches.concat(otherMatches);
}
