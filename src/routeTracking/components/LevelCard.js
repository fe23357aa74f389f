import { round } from 'es-toolkit/math/round';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { LevelProfile } from '../../trails/components/LevelProfile.js';
import { getLevelAtKilometer } from '../../trails/utils/levelProfile.js';
import { useRouteTracking } from '../hooks/useRouteTracking.js';

// A trip finishes a little before the end of its line.
function getPositionKm({ line }, progress) {
  if (!progress) return undefined;
  const endKm = progress.direction > 0 ? line.lengthKm : 0;
  return round(progress.isFinished ? endKm : progress.farthestKm, 2);
}

/** The position on the water-level profile, whose levels count from the route's lowest water. */
export function LevelCard({ route }) {
  const { t } = useTranslation('routeTracking');
  const { formatMeters } = useLocale();
  const profile = route.record.level_profile;
  const positionKm = useRouteTracking(({ tracker }) => getPositionKm(route, tracker.progress));
  const topLevel = Math.max(...profile.map((point) => point.level_m));
  return (
    <Card accessible style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="muted">
          {t('level.title')}
        </Text>
        {positionKm !== undefined && (
          <Text variant="label">
            {t('level.value', {
              level: formatMeters(getLevelAtKilometer(profile, positionKm)),
              topLevel: formatMeters(topLevel),
            })}
          </Text>
        )}
      </View>
      <LevelProfile profile={profile} positionKm={positionKm} height={60} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap, gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
