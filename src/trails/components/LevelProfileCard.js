import { StyleSheet, View } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { calculateLevelChange, countLevelSteps } from '../utils/levelProfile.js';
import { LevelProfile } from './LevelProfile.js';

/** Shows nothing for a route that passes no inclined plane. */
export function LevelProfileCard({ profile }) {
  const { t } = useTranslation('trails');
  const { formatKilometers, formatMeters } = useLocale();
  if (profile.length === 0) {
    return null;
  }
  const levelChange = calculateLevelChange(profile);
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="muted">
        {t(levelChange > 0 ? 'profile.up' : 'profile.down', {
          count: countLevelSteps(profile),
          height: formatMeters(Math.abs(levelChange)),
        })}
      </Text>
      <LevelProfile profile={profile} />
      <View aria-hidden style={styles.axis}>
        {[0, profile.at(-1).km].map((km) => (
          <Text key={km} variant="caption" color="muted">
            {formatKilometers(km)}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.gap },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
