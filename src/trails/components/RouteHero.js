import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteMap } from '../../map/components/RouteMap.js';
import { createWaypointMarker } from '../../map/utils/routeMarkers.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';

/** The map at the top of a trail's or cruise's page, numbered like its list of pois. */
export function RouteHero({ route, waypoints }) {
  const { t } = useTranslation('trails');
  const { localize } = useLocale();
  const { top } = useSafeAreaInsets();
  const markers = useMemo(
    () => waypoints.map((waypoint) => createWaypointMarker(waypoint, localize)),
    [waypoints, localize],
  );
  return (
    <RouteMap
      geometry={route.geometry}
      isSchematic={route.is_schematic}
      markers={markers}
      padding={{ top, bottom: 0, left: spacing.xl, right: spacing.xl }}
      accessibilityLabel={t('routeMap')}
      style={StyleSheet.absoluteFill}
    />
  );
}
