import { useMemo } from 'react';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { sortSearchIndex } from '../utils/poiOrder.js';
import { searchWithFallback } from '../utils/poiSearch.js';
import { useSettledPosition } from './useSettledPosition.js';

/**
 * Returns `{ pois, origin, originName }`. `pois` are in order of distance from `origin`, the user's
 * position, or of title if that is null. If the query names a locality or poi that has no match,
 * they are the matches elsewhere, and that is the origin, with its name.
 */
export function useSearchResults(searchIndex, { query, categoryIds }) {
  const { language, localize } = useLocale();
  const position = useSettledPosition();
  const sortedIndex = useMemo(
    () => sortSearchIndex(searchIndex, { position, language }),
    [searchIndex, position, language],
  );
  const { pois, origin } = useMemo(
    () => searchWithFallback(sortedIndex, { query, categoryIds }),
    [sortedIndex, query, categoryIds],
  );
  if (!origin) return { pois, origin: position };
  const originName = origin.isLocality ? origin.poi.locality : localize(origin.poi, 'title');
  return { pois, origin: origin.poi, originName };
}
