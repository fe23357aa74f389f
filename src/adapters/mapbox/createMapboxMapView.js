import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { expandPadding } from '../../shared/map/bounds.js';
import { CAMERA_ANIMATION_MS, FIT_MARGIN, MAP_COLORS } from '../../shared/map/mapStyle.js';
import { convertToCoordinate } from './geoJson.js';
import { MapboxCanvas } from './MapboxCanvas.js';

function convertBounds({ south, north, west, east }) {
  return { ne: [east, north], sw: [west, south] };
}

function convertPadding(padding) {
  const { top, right, bottom, left } = expandPadding(padding, FIT_MARGIN);
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}

/** Returns the service's `MapView`, which mounts Mapbox only once `loadMapbox` has set the token. */
export function createMapboxMapView(loadMapbox) {
  return function MapboxMapView({ ref, initialBounds, padding, onUserMove, ...canvasProps }) {
    const isMotionReduced = useReducedMotion();
    const cameraRef = useRef(null);
    const visibleBoundsRef = useRef(convertBounds(initialBounds));
    const [Mapbox, setMapbox] = useState(null);
    const [initialStop, setInitialStop] = useState(() => ({
      bounds: convertBounds(initialBounds),
      padding: convertPadding(padding),
    }));

    const reportLoadError = useEffectEvent((error) => canvasProps.onLoadError(error));
    useEffect(() => {
      loadMapbox().then(setMapbox, (error) => reportLoadError(error));
    }, []);

    function moveCamera(target) {
      const stop = { ...target, padding: convertPadding(padding) };
      if (cameraRef.current) {
        cameraRef.current.setCamera({
          ...stop,
          animationMode: 'easeTo',
          animationDuration: isMotionReduced ? 0 : CAMERA_ANIMATION_MS,
        });
      } else {
        // The camera mounts after Mapbox's first layout, and then starts from this stop.
        setInitialStop((previous) => (stop.bounds || stop.zoomLevel ? stop : previous));
      }
    }

    function moveTo(position, zoomLevel) {
      moveCamera({ centerCoordinate: convertToCoordinate(position), zoomLevel });
    }

    function expandCluster(position, zoomLevel) {
      onUserMove?.();
      moveTo(position, zoomLevel);
    }

    function handleCameraChange({ properties, gestures }) {
      // Android omits the bounds when it fails to calculate them.
      visibleBoundsRef.current = properties.bounds ?? visibleBoundsRef.current;
      if (gestures.isGestureActive) onUserMove?.();
    }

    function isVisible({ lat, lon }) {
      const { ne, sw } = visibleBoundsRef.current;
      return lon >= sw[0] && lon <= ne[0] && lat >= sw[1] && lat <= ne[1];
    }

    useImperativeHandle(ref, () => ({
      isVisible,
      fitBounds: (bounds) => moveCamera({ bounds: convertBounds(bounds) }),
      moveTo,
    }));

    return (
      <View style={styles.map}>
        {Mapbox && (
          <MapboxCanvas
            {...canvasProps}
            Mapbox={Mapbox}
            cameraRef={cameraRef}
            initialStop={initialStop}
            bottomPadding={padding?.bottom ?? 0}
            onCameraChanged={handleCameraChange}
            onClusterExpand={expandCluster}
          />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: MAP_COLORS.light.land },
});
