import { useMemo } from 'react';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { sortSearchIndex } from '../utils/poiOrder.js';
import { searchNearLocality, searchPois } from '../utils/poiSearch.js';
import { useSettledPosition } from './useSettledPosition.js';

/**
 * Returns `{ pois, origin, locality }`. `pois` are in order of distance from `origin`, the user's
 * position, or of title if that is null. If the query names a `locality` that has no match, they
 * are the matches elsewhere, and `origin` lies in that locality.
 */
export function useSearchResults(searchIndex, { query, categoryIds }) {
  const { language } = useLocale();
  const position = useSettledPosition();
  const sortedIndex = useMemo(
    () => sortSearchIndex(searchIndex, { position, language }),
    [searchIndex, position, language],
  );
  return useMemo(() => {
    const pois = searchPois(sortedIndex, { query, categoryIds });
    const nearby = pois.length === 0 && searchNearLocality(searchIndex, { query, categoryIds });
    return nearby ? { ...nearby, locality: nearby.origin.locality } : { pois, origin: position };
  }, [searchIndex, sortedIndex, position, query, categoryIds]);
}
