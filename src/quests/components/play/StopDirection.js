import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon.js';
import { Text } from '../../../shared/components/Text.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useLocationFix, useLocationStatus } from '../../../shared/location/useLocation.js';
import { getCompassPoint } from '../../../shared/utils/geo.js';
import { useHeading } from '../../hooks/useHeading.js';
import { calculateGuidance } from '../../utils/stopGuidance.js';

const ICON_SIZE = 28;
// The 'navigate' icon is drawn pointing to the top right.
const ICON_ANGLE_DEGREES = 45;

function Status({ icon, color, label }) {
  return (
    <View style={styles.column}>
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

function Pointer({ bearingDegrees, distance }) {
  const { t } = useTranslation('quests');
  const heading = useHeading();
  const direction = t(`direction.${getCompassPoint(bearingDegrees)}`);
  return (
    <View accessible role="img" aria-label={`${distance}, ${direction}`} style={styles.column}>
      {heading === null ? (
        <Icon name="compass-outline" size={ICON_SIZE} color="accentText" />
      ) : (
        <View
          testID="direction-arrow"
          style={{ transform: [{ rotate: `${bearingDegrees - heading - ICON_ANGLE_DEGREES}deg` }] }}
        >
          <Icon name="navigate" size={ICON_SIZE} color="accentText" />
        </View>
      )}
      <Text variant="strong">{distance}</Text>
      {heading === null && (
        <Text variant="caption" color="muted" style={styles.text}>
          {direction}
        </Text>
      )}
    </View>
  );
}

/** The distance and direction to `stop`. Renders nothing without access to precise location. */
export function StopDirection({ stop }) {
  const { t } = useTranslation('quests');
  const { formatDistance } = useLocale();
  const fix = useLocationFix();
  const isSearching = useLocationStatus() === 'searching';
  if (!fix) {
    return isSearching && <Status icon="locate" color="muted" label={t('direction.searching')} />;
  }
  const { isNear, distanceMeters, bearingDegrees } = calculateGuidance(fix, stop);
  if (isNear) {
    const label = t(stop.is_approximate ? 'direction.nearby' : 'direction.here');
    return <Status icon="location" color="success" label={label} />;
  }
  const distance = formatDistance(distanceMeters);
  return (
    <Pointer
      bearingDegrees={bearingDegrees}
      distance={stop.is_approximate ? `≈\u00a0${distance}` : distance}
    />
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 60, maxWidth: '32%', alignItems: 'center', gap: 2 },
  text: { textAlign: 'center' },
});
