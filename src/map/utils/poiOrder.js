import { calculateDistanceMeters } from '../../shared/utils/geo.js';
import { normalizeSearchText } from '../../shared/utils/text.js';

function sortByKey(entries, getKey) {
  return entries
    .map((entry) => ({ entry, key: getKey(entry.poi) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry);
}

/** Orders a search index by distance from `position`, or without one by title in `language`. */
export function sortSearchIndex(searchIndex, { position, language }) {
  const entries = sortByKey(searchIndex.entries, (poi) =>
    position
      ? calculateDistanceMeters(position, poi)
      : normalizeSearchText(poi[`title_${language}`]),
  );
  return { ...searchIndex, entries, isByDistance: Boolean(position) };
}
