import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '../../shared/components/FontScaleLimit.js';
import { Text } from '../../shared/components/Text.js';
import { Touchable } from '../../shared/components/Touchable.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { getHueTextColor, radii, spacing, THEMES } from '../../shared/theme/tokens.js';
import { useTheme } from '../../shared/theme/useTheme.js';
import { formatStopwatchTime, getCanalDate } from '../../shared/utils/time.js';

// Gold, silver and bronze are bright in both themes, and carry dark text.
const MEDAL_COLORS = ['amber', 'slate', 'orange'].map((hue) => getHueTextColor(hue, THEMES.dark));
const DATE_OPTIONS = { day: 'numeric', month: 'short' };

/** A finished attempt with its `rank`, which opens its results. */
export function LeaderboardRow({ attempt, style }) {
  const { t } = useTranslation('quests');
  const { formatDate } = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id, rank, score, team_name: team } = attempt;
  const medalColor = MEDAL_COLORS[rank - 1];
  const time = formatStopwatchTime(attempt.elapsed_s);
  const date = formatDate(getCanalDate(attempt.finished_at), DATE_OPTIONS);
  const details = [time, `${attempt.correct}/${attempt.stop_count}`, date].join(' · ');

  return (
    <Touchable
      aria-label={t('leaderboard.row', { rank, team, details, points: score })}
      onPress={() => navigation.push('QuestResults', { attemptId: id })}
      style={[styles.row, style]}
    >
      <FontScaleLimit>
        <View style={[styles.rank, { backgroundColor: medalColor ?? colors.raised }]}>
          <Text variant="strong" color={medalColor ? THEMES.light.colors.text : 'text'}>
            {rank}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="strong">{team}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </View>
        <View style={styles.score}>
          <Text variant="heading">{score}</Text>
          <Text variant="caption" color="muted">
            {t('pointsUnit')}
          </Text>
        </View>
      </FontScaleLimit>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: spacing.gap },
  rank: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
  text: { flex: 1, gap: 2 },
  score: { alignItems: 'flex-end' },
});
