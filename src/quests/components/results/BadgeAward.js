import { useEffect } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/components/Text.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useServices } from '../../../shared/runtime/useRuntime.js';
import { radii, spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { Confetti } from '../Confetti.js';
import { Medallion } from '../Medallion.js';
import { PopIn } from '../PopIn.js';

/** The quest's badge. It is celebrated once, when the attempt `isJustFinished`. */
export function BadgeAward({ attempt, isJustFinished }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const { haptics } = useServices();
  const styles = useStyles();

  useEffect(() => {
    if (isJustFinished) {
      haptics.playSuccess();
    }
  }, [haptics, isJustFinished]);

  return (
    <View style={styles.award}>
      <View style={styles.halo}>
        {isJustFinished && <Confetti radius={170} />}
        <PopIn initialScale={isJustFinished ? 0.2 : 1}>
          <Medallion name={attempt.quest.badge_artwork} size={152} />
        </PopIn>
      </View>
      <Text variant="label" color="warning" style={styles.centered}>
        {t('results.badgeFor', { team: attempt.team_name })}
      </Text>
      <Text role="heading" aria-level={2} variant="title" style={styles.centered}>
        {localize(attempt.quest, 'badge_name')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  award: { alignItems: 'center', gap: 2, marginBottom: spacing.xs },
  halo: {
    marginBottom: spacing.sm,
    padding: spacing.gap,
    borderRadius: radii.round,
    backgroundColor: colors.warningSurface,
  },
  centered: { textAlign: 'center' },
}));
