import { useMemo } from 'react';
import { useCatalog } from '../../content/useContent.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { getFillColor } from '../../shared/theme/tokens.js';
import { indexById } from '../../shared/utils/indexBy.js';
import { useWaypoints } from '../../trails/hooks/useWaypoints.js';
import { searchWithFallback } from '../utils/poiSearch.js';
import { createWaypointMarker } from '../utils/routeMarkers.js';
import { useCategoryFilter } from './useCategoryFilter.js';
import { useMapState } from './useMapSession.js';

/** Returns a pin for each of `pois`, and for `selectedPoi` even if it is not among them. */
function usePins(pois, selectedPoi) {
  const { localize } = useLocale();
  const { categories } = useCatalog();
  const extraPoi = pois.includes(selectedPoi) ? undefined : selectedPoi;

  return useMemo(() => {
    const categoriesById = indexById(categories);
    return pois.concat(extraPoi ?? []).map((poi) => {
      const { icon, color } = categoriesById.get(poi.category_id) ?? categories[0];
      return {
        id: poi.id,
        lat: poi.lat,
        lon: poi.lon,
        title: localize(poi, 'title'),
        icon,
        color: getFillColor(color),
      };
    });
  }, [pois, extraPoi, categories, localize]);
}

/**
 * Returns the map view's `{ pins, markers }`. `trail` shows its numbered stops. Other pois then
 * show only if the user filters, since cluster counts would read as more numbers of stops.
 */
export function useMapSymbols({ searchIndex, selectedPoi, trail }) {
  const { localize } = useLocale();
  const { categoryIds } = useCategoryFilter();
  // While a list covers the map, keystrokes do not recluster it.
  const query = useMapState((state) => (state.view === 'map' ? state.query : ''));
  const waypoints = useWaypoints(trail);
  const pois = useMemo(() => {
    if (trail && query === '' && categoryIds.length === 0) return [];
    const matches = searchWithFallback(searchIndex, { query, categoryIds }).pois;
    return matches.filter(({ id }) => !waypoints.some(({ poi }) => poi.id === id));
  }, [trail, waypoints, searchIndex, query, categoryIds]);
  const markers = useMemo(
    () =>
      waypoints
        .filter(({ poi }) => poi.id !== selectedPoi?.id)
        .map((waypoint) => createWaypointMarker(waypoint, localize)),
    [waypoints, selectedPoi, localize],
  );
  return { pins: usePins(pois, selectedPoi), markers };
}
