import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/Icon.js';
import { IconButton } from '../../../shared/components/IconButton.js';
import { Text } from '../../../shared/components/Text.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../../shared/runtime/useRuntime.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { formatStopwatchTime } from '../../../shared/utils/time.js';
import { useQuestSession } from '../../hooks/useQuestSession.js';
import { sumPoints } from '../../utils/scoring.js';
import { PopIn } from '../PopIn.js';
import { StepProgress } from '../StepProgress.js';

function Counter({ icon, color, value, label }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.counter}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="strong" color={color} maxFontSizeMultiplier={1.3} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function ElapsedTime() {
  const { t } = useTranslation('quests');
  const time = formatStopwatchTime(useQuestSession((state) => state.elapsedSeconds));
  return <Counter icon="time-outline" color="text" value={time} label={t('play.time', { time })} />;
}

/** Shows the points for tasks; the time bonus is left for the results to reveal. */
export function PlayHeader({ attempt }) {
  const { t } = useTranslation('quests');
  const styles = useStyles();
  const navigation = useNavigation();
  const { questSession } = useRuntime();
  const points = sumPoints(attempt.answers);
  return (
    <View>
      <View style={styles.bar}>
        <IconButton icon="close" label={t('play.close')} onPress={() => navigation.goBack()} />
        <View style={styles.counters}>
          <PopIn key={points} initialScale={points > 0 ? 1.4 : 1}>
            <Counter
              icon="star"
              color="warning"
              value={points}
              label={t('play.score', { points })}
            />
          </PopIn>
          <ElapsedTime />
        </View>
        <View style={styles.pauseSlot}>
          {attempt.state === 'in_progress' && (
            <IconButton icon="pause" label={t('play.pause')} onPress={() => questSession.pause()} />
          )}
        </View>
      </View>
      <StepProgress
        count={attempt.stop_count}
        currentIndex={attempt.current_stop}
        answers={attempt.answers}
        style={styles.progress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  counters: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  value: { fontVariant: ['tabular-nums'] },
  pauseSlot: { width: MIN_TOUCH_SIZE },
  progress: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
}));
