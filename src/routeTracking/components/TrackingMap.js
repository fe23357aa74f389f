import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RouteMap } from '../../map/components/RouteMap.js';
import { createWaypointMarker } from '../../map/utils/routeMarkers.js';
import { IconButton } from '../../shared/components/IconButton.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { calculateBounds, convertToPositions } from '../../shared/map/bounds.js';
import { shadows, spacing } from '../../shared/theme/tokens.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';
import { useWaypointStates } from '../hooks/useWaypointDistances.js';
import { sliceGeometry } from '../utils/routeLine.js';
import { getDoneInterval } from '../utils/routeProgress.js';

const ZOOM_BY_ACTIVITY = { boat: 12, kayak: 12.5, bike: 13.5, walk: 15.5 };
// A long schematic trail has kilometres between its vertices, and the road is not on the line.
const LONG_SCHEMATIC_ZOOM = 11;
const LONG_SCHEMATIC_KM = 10;

function getZoom({ activity, isSchematic, line }) {
  return isSchematic && line.lengthKm > LONG_SCHEMATIC_KM
    ? LONG_SCHEMATIC_ZOOM
    : ZOOM_BY_ACTIVITY[activity];
}

function useMarkers(route) {
  const { localize } = useLocale();
  const states = useWaypointStates(route);
  return useMemo(
    () =>
      route.waypoints.map((waypoint, index) => ({
        ...createWaypointMarker(waypoint, localize),
        state: states[index],
      })),
    [route, states, localize],
  );
}

function useDoneGeometry(route) {
  const interval = useRouteTracking(
    ({ tracker: { progress } }) => progress && getDoneInterval(route, progress),
  );
  return useMemo(
    () => (interval ? sliceGeometry(route.line, ...interval) : undefined),
    [route, interval],
  );
}

/**
 * Fills its parent. The camera's mode is 'position', which falls back to the whole route while the
 * user is not on it, 'route', or 'free' after a gesture.
 */
export function TrackingMap({ route, topPadding }) {
  const { t } = useTranslation('routeTracking');
  const navigation = useNavigation();
  const mapRef = useRef(null);
  const [cameraMode, setCameraMode] = useState('position');
  const fix = useRouteTracking((state) => state.fix);
  const isOnRoute = useRouteTracking(({ tracker }) => tracker.samples.length > 0 && !tracker.isFar);
  const markers = useMarkers(route);
  const doneGeometry = useDoneGeometry(route);
  const { geometry } = route.record;
  const bounds = useMemo(() => calculateBounds(convertToPositions(geometry)), [geometry]);
  const padding = useMemo(() => ({ top: topPadding }), [topPadding]);
  const isCentered = cameraMode === 'position' && isOnRoute;
  const isFitted = cameraMode !== 'free' && !isCentered;

  useEffect(() => {
    if (isCentered && fix) mapRef.current.moveTo(fix, getZoom(route));
  }, [isCentered, fix, route, padding]);

  useEffect(() => {
    if (isFitted) mapRef.current.fitBounds(bounds);
  }, [isFitted, bounds, padding]);

  const canCenter = isOnRoute && !isCentered;
  return (
    <>
      <RouteMap
        ref={mapRef}
        isInteractive
        accessibilityLabel={t('map.label')}
        geometry={geometry}
        doneGeometry={doneGeometry}
        isSchematic={route.isSchematic}
        markers={markers}
        position={fix}
        bounds={bounds}
        padding={padding}
        onMarkerPress={(id) => navigation.navigate('Poi', { id })}
        onUserMove={() => setCameraMode('free')}
        style={StyleSheet.absoluteFill}
      />
      {(isOnRoute || !isFitted) && (
        <IconButton
          variant={canCenter ? 'primary' : 'overlay'}
          icon={canCenter ? 'locate' : 'expand'}
          label={t(canCenter ? 'map.center' : 'map.fit')}
          onPress={() => setCameraMode(isCentered ? 'route' : 'position')}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.lg,
    boxShadow: shadows.floating,
  },
});
