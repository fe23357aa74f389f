import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRouteRecord } from '../../content/useContent.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { calculateBounds, convertToPositions } from '../../shared/map/bounds.js';
import { useRuntime, useServices } from '../../shared/runtime/useRuntime.js';
import { REGION_BOUNDS } from '../../shared/utils/geo.js';
import { useFocusedFix } from '../hooks/useFocusedFix.js';
import { useMapActions, useMapState } from '../hooks/useMapSession.js';
import { useMapSymbols } from '../hooks/useMapSymbols.js';
import { searchPois } from '../utils/poiSearch.js';
import { createRouteLines } from '../utils/routeLines.js';

// Keeps the end of a fitted trail from under the location button.
const LOCATION_BUTTON_CLEARANCE = 56;

/** Zooms out to the pois of the chosen categories when a chip would leave the map empty. */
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
  const { data: trail } = useRouteRecord('trails', trailOverlay?.trailId);
  const visibleTrail = trailOverlay?.isVisible ? trail : undefined;
  const { pins, markers } = useMapSymbols({ searchIndex, selectedPoi, trail: visibleTrail });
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
      markers={markers}
      userPosition={fix}
      getClusterLabel={(count) => t('cluster', { count })}
      onPinPress={handlePinPress}
      onMarkerPress={(poiId) => handlePinPress([poiId])}
      onMapPress={handleMapPress}
      onUserMove={camera.release}
      onLoadError={onLoadError}
    />
  );
}
