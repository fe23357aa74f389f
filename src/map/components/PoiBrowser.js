import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalog } from '../../content/useContent.js';
import { calculateBounds } from '../../shared/map/bounds.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { useBaseLayer } from '../hooks/useBaseLayer.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapActions, useMapState } from '../hooks/useMapSession.js';
import { createSearchIndex, searchWithFallback } from '../utils/poiSearch.js';
import { LocationButton } from './LocationButton.js';
import { MapHeader } from './MapHeader.js';
import { PoiList } from './PoiList.js';
import { PoiMap } from './PoiMap.js';
import { PoiSheet } from './PoiSheet.js';

const USER_ZOOM = 13;
// The camera is fitted before the header reports its layout.
const ESTIMATED_HEADER_HEIGHT = 126;

/** A content update may have removed a selected poi, which then drops out of the selection. */
function useSelectedPois(pois) {
  const selection = useMapState((state) => state.selection);
  return useMemo(() => {
    const selectedPois = selection ? pois.filter(({ id }) => selection.poiIds.includes(id)) : [];
    return { selectedPois, selectedPoi: selectedPois.find(({ id }) => id === selection.poiId) };
  }, [pois, selection]);
}

/** The map with its controls and sheet, or the list where the user or a failure asks for it. */
export function PoiBrowser({ pois, isPushed }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { store, showView, showPoi } = useMapActions();
  const { categoryFilter } = useRuntime();
  const view = useMapState((state) => state.view);
  const { baseLayer, onLoadError, retryLoad } = useBaseLayer();
  const { selectedPois, selectedPoi } = useSelectedPois(pois);
  const { categories } = useCatalog();
  const searchIndex = useMemo(() => createSearchIndex(pois, categories), [pois, categories]);
  const [headerHeight, setHeaderHeight] = useState(top + ESTIMATED_HEADER_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(0);

  const isMapShown = baseLayer !== null && view === 'map';
  const isSheetOpen = selectedPois.length > 0;
  const padding = { top: headerHeight, bottom: isSheetOpen ? sheetHeight : 0 };
  const { mapRef, camera } = useMapCamera(padding);

  function findResults() {
    const { categoryIds } = categoryFilter.store.getState();
    return searchWithFallback(searchIndex, { query: store.getState().query, categoryIds }).pois;
  }

  function showResultsOnMap(results) {
    showView('map');
    if (results.length > 0) camera.fitBounds(calculateBounds(results));
  }

  function submitSearch() {
    const results = baseLayer && view === 'search' ? findResults() : [];
    if (results.length === 1) {
      showPoi(results[0].id);
    } else if (results.length > 1) {
      showResultsOnMap(results);
    }
  }

  // The header is shorter over the list, which must not move the camera beneath it.
  function handleHeaderLayout({ nativeEvent: { layout } }) {
    if (isMapShown && layout.height > 0) setHeaderHeight(layout.height);
  }

  return (
    <View style={styles.screen}>
      <MapHeader
        baseLayer={baseLayer}
        isPushed={isPushed}
        isOverMap={isMapShown}
        onSubmitSearch={submitSearch}
        onShowMap={() => showResultsOnMap(store.getState().query ? findResults() : [])}
        onLayout={handleHeaderLayout}
      />
      {baseLayer && (
        // Stays mounted under the list, so that it keeps its camera.
        <View
          aria-hidden={!isMapShown}
          style={[StyleSheet.absoluteFill, !isMapShown && styles.covered]}
        >
          <PoiMap
            mapRef={mapRef}
            camera={camera}
            searchIndex={searchIndex}
            selectedPois={selectedPois}
            selectedPoi={selectedPoi}
            padding={padding}
            baseLayer={baseLayer}
            onLoadError={onLoadError}
          />
          <LocationButton
            bottom={padding.bottom}
            onLocate={(fix) => camera.moveTo(fix, USER_ZOOM)}
          />
        </View>
      )}
      {!isMapShown && (
        <PoiList searchIndex={searchIndex} hasMap={baseLayer !== null} onRetryMap={retryLoad} />
      )}
      {isSheetOpen && (
        <PoiSheet pois={selectedPois} selectedPoi={selectedPoi} onHeightChange={setSheetHeight} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
