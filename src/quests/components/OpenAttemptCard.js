import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../shared/components/Card.js';
import { Icon } from '../../shared/components/Icon.js';
import { Text } from '../../shared/components/Text.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../shared/theme/tokens.js';
import { createThemedStyles } from '../../shared/theme/useTheme.js';
import { formatStopwatchTime } from '../../shared/utils/time.js';
import { useQuestSession } from '../hooks/useQuestSession.js';
import { StepProgress } from './StepProgress.js';

/** An unfinished attempt, which one tap resumes. */
export function OpenAttemptCard({ attempt }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const styles = useStyles();
  const navigation = useNavigation();
  const title = localize(attempt, 'title');
  // The play screen can lie beneath the screen of this card, with its clock running.
  const isRunning = useQuestSession(
    (state) => state.attempt?.id === attempt.id && state.attempt.state === 'in_progress',
  );
  const status = t(isRunning ? 'runningTeam' : 'pausedTeam', { team: attempt.team_name });
  const details = [
    t('stopOfCount', { number: attempt.current_stop + 1, total: attempt.stop_count }),
    t('pointsShort', { points: attempt.score }),
    !isRunning && formatStopwatchTime(attempt.elapsed_s),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      aria-label={t('resumeAttempt', { status, title, details })}
      onPress={() => navigation.navigate('QuestPlay', { attemptId: attempt.id }, { pop: true })}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="label" color="accentText">
            {status}
          </Text>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </View>
        <View style={styles.playIcon}>
          <Icon name="play" color="onFill" />
        </View>
      </View>
      <StepProgress count={attempt.stop_count} currentIndex={attempt.current_stop} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 14, gap: 10, borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1 },
  playIcon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
