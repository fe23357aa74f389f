import { StyleSheet, View } from 'react-native';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { getFillColor, spacing } from '../../shared/theme/tokens.js';
import { useNextPlane, useNextWaypoint } from '../hooks/useWaypointDistances.js';

/** The next inclined plane, with its distance unless the row above shows the same one. */
export function NextPlaneRow({ route }) {
  const { t } = useTranslation('routeTracking');
  const { localize } = useLocale();
  const plane = useNextPlane(route);
  const nextPoi = useNextWaypoint(route)?.poi;
  if (!plane) {
    return null;
  }
  const { poi, planeNumber: number, planeCount: total, isReached } = plane;
  const distance = isReached ? t('plane.now') : plane.distance;
  const title = localize(poi, 'title');
  return (
    <View
      accessible
      role="group"
      aria-label={t('plane.label', { number, total, title, distance })}
      style={styles.row}
    >
      <Icon name="cog" size={18} color="onFill" />
      <Text variant="label" color="onFill" style={styles.title}>
        {t('plane.title', { number, total })}
      </Text>
      {(isReached || poi.id !== nextPoi?.id) && (
        <Text variant="strong" color="onFill">
          {distance}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    backgroundColor: getFillColor('orange'),
  },
  title: { flex: 1 },
});
