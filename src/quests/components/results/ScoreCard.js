import { View } from 'react-native';
import { Badge } from '../../../shared/components/Badge.js';
import { Card } from '../../../shared/components/Card.js';
import { FigureRow } from '../../../shared/components/FigureRow.js';
import { Text } from '../../../shared/components/Text.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { formatStopwatchTime } from '../../../shared/utils/time.js';
import { useLeaderboard } from '../../hooks/useAttempts.js';
import { sumPoints } from '../../utils/scoring.js';

function ScoreLine({ label, value }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.line}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function ScoreCard({ attempt }) {
  const { t } = useTranslation('quests');
  const styles = useStyles();
  const rankedAttempts = useLeaderboard(attempt.quest_id).data ?? [];
  const rank = rankedAttempts.find(({ id }) => id === attempt.id)?.rank;
  const taskPoints = sumPoints(attempt.answers);
  const formatShare = (part, total) => t('results.partOfTotal', { part, total });

  return (
    <Card>
      <View style={styles.line}>
        <Text variant="title" color="warning" style={styles.label}>
          {t('points', { count: attempt.score })}
        </Text>
        {rank === 1 && (
          <Badge icon="trophy" tone="warning" label={t('results.best')} style={styles.best} />
        )}
      </View>
      <View style={styles.breakdown}>
        <ScoreLine
          label={t('results.taskPoints')}
          value={formatShare(taskPoints, sumPoints(attempt.quest.stops))}
        />
        <ScoreLine label={t('results.timeBonus')} value={`+${attempt.score - taskPoints}`} />
      </View>
      <View style={styles.figures}>
        <FigureRow
          figures={[
            { value: formatStopwatchTime(attempt.elapsed_s), label: t('results.time') },
            {
              value: formatShare(attempt.correct, attempt.stop_count),
              label: t('results.correct'),
            },
            {
              value: rank ? formatShare(rank, rankedAttempts.length) : '–',
              label: t('results.rank'),
            },
          ]}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1 },
  best: { alignSelf: 'center' },
  // The last figure's spare width may lie in the card's padding, so three fit a 320 pt phone.
  figures: { marginRight: -spacing.page },
  breakdown: {
    gap: spacing.xs,
    paddingBottom: spacing.gap,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
