import { View } from 'react-native';
import { PoiRow } from '../../pois/components/PoiRow.js';
import { PoiThumbnail } from '../../pois/components/PoiThumbnail.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Section } from '../../shared/components/Section.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';

function WaypointRow({ waypoint: { number, km, poi } }) {
  const styles = useStyles();
  const { localize, formatKilometers } = useLocale();
  const isDistanceApproximate = poi.is_approximate && km > 0;
  return (
    <PoiRow
      poi={poi}
      subtitle={localize(poi, 'type')}
      style={styles.row}
      leading={
        <View>
          <PoiThumbnail poi={poi} size={48} />
          <View style={styles.number}>
            <Text variant="label" color="onFill" allowFontScaling={false}>
              {number}
            </Text>
          </View>
        </View>
      }
      trailing={
        <Text variant="caption" color="muted">
          {isDistanceApproximate ? `≈\u00a0${formatKilometers(km)}` : formatKilometers(km)}
        </Text>
      }
    />
  );
}

/** The pois of a trail or cruise by kilometre. `waypoints` come from `useWaypoints`. */
export function WaypointList({ waypoints, isSchematic }) {
  const { t } = useTranslation('trails');
  if (waypoints.length === 0) {
    return null;
  }
  return (
    <Section title={t('waypoints.title')}>
      {isSchematic && (
        <Text variant="caption" color="muted">
          {t('waypoints.straightLine')}
        </Text>
      )}
      <RowGroup>
        {waypoints.map((waypoint) => (
          <WaypointRow key={waypoint.number} waypoint={waypoint} />
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: 14, paddingVertical: spacing.gap },
  number: {
    position: 'absolute',
    top: -7,
    left: -7,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
