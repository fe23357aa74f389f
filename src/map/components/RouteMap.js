import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateBounds, convertToPositions, expandPadding } from '../../shared/map/bounds.js';
import { FIT_MARGIN } from '../../shared/map/mapStyle.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import { REGION_BOUNDS } from '../../shared/utils/geo.js';
import { useBaseLayer } from '../hooks/useBaseLayer.js';
import { createRouteLines } from '../utils/routeLines.js';
import { OverviewMap } from './OverviewMap.js';

function calculateRouteBounds(geometry = [], markers = []) {
  const positions = [...convertToPositions(geometry), ...markers];
  return positions.length > 0 ? calculateBounds(positions) : REGION_BOUNDS;
}

/**
 * A route with numbered `markers` (`{ id, lat, lon, label, title, state }`) and the user's
 * `position`. It fits `bounds`, or else the route, and is a static overview where no map view
 * loads. `ref` has the map view's `moveTo` and `fitBounds`.
 */
export function RouteMap({
  ref,
  geometry,
  doneGeometry,
  isSchematic,
  markers,
  position,
  bounds: requestedBounds,
  padding,
  isInteractive = false,
  accessibilityLabel,
  onMarkerPress,
  onUserMove,
  style,
}) {
  const { MapView } = useServices().map;
  const { baseLayer, onLoadError } = useBaseLayer();
  const mapRef = useRef(null);
  const lines = useMemo(
    () => createRouteLines({ geometry, doneGeometry, isSchematic }),
    [geometry, doneGeometry, isSchematic],
  );
  const routeBounds = useMemo(() => calculateRouteBounds(geometry, markers), [geometry, markers]);
  const bounds = requestedBounds ?? routeBounds;

  // Compared by value, so that a marker's new state does not move the camera.
  const boundsKey = JSON.stringify(bounds);
  const fittedBoundsKeyRef = useRef(boundsKey);
  const fitBounds = useEffectEvent(() => mapRef.current?.fitBounds(bounds));
  useEffect(() => {
    if (fittedBoundsKeyRef.current !== boundsKey) fitBounds();
    fittedBoundsKeyRef.current = boundsKey;
  }, [boundsKey]);

  useImperativeHandle(ref, () => ({
    moveTo: (target, zoom) => mapRef.current?.moveTo(target, zoom),
    fitBounds: (target) => mapRef.current?.fitBounds(target),
  }));

  const sceneProps = { lines, markers, userPosition: position, onMarkerPress };
  const isPicture = Boolean(accessibilityLabel) && !onMarkerPress && !isInteractive;
  return (
    <View
      accessible={isPicture}
      role={isPicture ? 'img' : 'group'}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      {baseLayer ? (
        <MapView
          {...sceneProps}
          ref={mapRef}
          baseLayer={baseLayer}
          initialBounds={bounds}
          padding={padding}
          isInteractive={isInteractive}
          onUserMove={onUserMove}
          onLoadError={onLoadError}
        />
      ) : (
        <OverviewMap
          {...sceneProps}
          bounds={bounds}
          padding={expandPadding(padding, FIT_MARGIN)}
          style={styles.fallback}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fallback: { flex: 1 },
});
