import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useCatalog, useRecord } from '../../content/useContent.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { calculateBounds, convertToPositions } from '../../shared/map/bounds.js';
import { useRuntime, useServices } from '../../shared/runtime/useRuntime.js';
import { getFillColor } from '../../shared/theme/tokens.js';
import { REGION_BOUNDS } from '../../shared/utils/geo.js';
import { indexById } from '../../shared/utils/indexBy.js';
import { useCategoryFilter } from '../hooks/useCategoryFilter.js';
import { useFocusedFix } from '../hooks/useFocusedFix.js';
import { useMapActions, useMapState } from '../hooks/useMapSession.js';
import { searchPois } from '../utils/poiSearch.js';
import { createRouteLines } from '../utils/routeLines.js';

// Keeps the end of a fitted trail from under the location button.
const LOCATION_BUTTON_CLEARANCE = 56;

/** The pois that pass the filter, and the selected one even if it does not. */
function usePins(searchIndex, selectedPoi) {
  const { localize } = useLocale();
  const { categories } = useCatalog();
  const { categoryIds } = useCategoryFilter();
  // While a list covers the map, keystrokes do not recluster it.
  const query = useMapState((state) => (state.view === 'map' ? state.query : ''));
  const pois = useMemo(
    () => searchPois(searchIndex, { query, categoryIds }),
    [searchIndex, query, categoryIds],
  );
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

/** Zooms out to the places of the chosen categories when a chip would leave the map empty. */
function useFitToFilter(searchIndex, camera) {
  const { store } = useRuntime().categoryFilter;
  useEffect(
    () =>
      store.subscribe(({ categoryIds }) => {
        const pois = searchPois(searchIndex, { query: '', categoryIds });
        if (categoryIds.length > 0 && pois.length > 0 && !pois.some(camera.isVisible)) {
          camera.fitBounds(calculateBounds(pois));
        }
      }),
    [store, searchIndex, camera],
  );
}

/** The map view with the session's pins and trail. It moves to a new selection or trail. */
export function PoiMap({
  mapRef,
  camera,
  searchIndex,
  selectedPois,
  selectedPoi,
  padding,
  baseLayer,
  onLoadError,
}) {
  const { t } = useTranslation('map');
  const { MapView } = useServices().map;
  const { selectPins, clearSelection } = useMapActions();
  const selection = useMapState((state) => state.selection);
  const trailOverlay = useMapState((state) => state.trailOverlay);
  const { data: trail } = useRecord('trails', trailOverlay?.trailId);
  const visibleTrail = trailOverlay?.isVisible ? trail : undefined;
  const pins = usePins(searchIndex, selectedPoi);
  const fix = useFocusedFix();
  const [initialBounds] = useState(() => (pins.length > 0 ? calculateBounds(pins) : REGION_BOUNDS));
  const lines = useMemo(
    () =>
      createRouteLines({
        geometry: visibleTrail?.geometry,
        isSchematic: visibleTrail?.is_schematic,
      }),
    [visibleTrail],
  );

  useFitToFilter(searchIndex, camera);
  useEffect(() => camera.fitBounds(initialBounds), [camera, initialBounds]);

  useEffect(() => {
    if (visibleTrail) camera.fitBounds(calculateBounds(convertToPositions(visibleTrail.geometry)));
  }, [camera, visibleTrail, trailOverlay]);

  useEffect(() => {
    if (selectedPois.length === 0) return undefined;
    camera.moveTo(selectedPois[0], selection.zoom);
    return camera.release;
  }, [camera, selectedPois, selection]);

  function handlePinPress(poiIds) {
    Keyboard.dismiss();
    selectPins(poiIds);
  }

  function handleMapPress() {
    Keyboard.dismiss();
    clearSelection();
  }

  return (
    <MapView
      ref={mapRef}
      baseLayer={baseLayer}
      initialBounds={initialBounds}
      padding={visibleTrail ? { ...padding, right: LOCATION_BUTTON_CLEARANCE } : padding}
      pins={pins}
      selectedPinId={selectedPoi?.id}
      lines={lines}
      userPosition={fix}
      getClusterLabel={(count) => t('cluster', { count })}
      onPinPress={handlePinPress}
      onMapPress={handleMapPress}
      onUserMove={camera.release}
      onLoadError={onLoadError}
    />
  );
}
