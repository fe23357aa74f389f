import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { normalizeSearchText } from '../../shared/utils/text.js';

// Unlike `sortBy`, this calculates each key once.
function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortByDistance(pois, position) {
  return sortByKey(pois, (poi) => calculateDistanceMeters(position, poi));
}

/** Orders a search index by distance from `position`, or without one by title in `language`. */
export function sortSearchIndex(searchIndex, { position, language }) {
  const entries = sortByKey(searchIndex.entries, ({ poi }) =>
    position
      ? calculateDistanceMeters(position, poi)
      : normalizeSearchText(poi[`title_${language}`]),
  );
  return { ...searchIndex, entries, isByDistance: Boolean(position) };
}
