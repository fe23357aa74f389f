import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components/Text.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { calculateHalfPoints } from '../../utils/scoring.js';
import { GuideSpeech } from '../GuideSpeech.js';
import { PlayPage } from './PlayPage.js';
import { StopCard } from './StopCard.js';

/**
 * The current stop, its story and its question, above a task's own `children` and `footer`.
 * `ref.current.scrollToTask()` brings the question into view, and `isAnswering` keeps it there.
 */
export function TaskPage({ ref, attempt, task, isAnswering, footer, children }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const scrollRef = useRef(null);
  const heightRef = useRef(0);
  const stop = attempt.quest.stops[attempt.current_stop];
  const isSecondTry = attempt.answers.length > attempt.current_stop;

  function scrollToTask() {
    scrollRef.current?.scrollToEnd();
  }

  // The page shrinks when the keyboard opens or a message appears, which would hide the question.
  function handleLayout({ nativeEvent: { layout } }) {
    if (isAnswering && layout.height > 0 && layout.height < heightRef.current) {
      scrollToTask();
    }
    heightRef.current = layout.height;
  }

  useImperativeHandle(ref, () => ({ scrollToTask }));

  return (
    <PlayPage
      ref={scrollRef}
      onLayout={handleLayout}
      submitError={task.submitError}
      footer={footer}
    >
      <StopCard attempt={attempt} />
      <GuideSpeech quest={attempt.quest} text={localize(stop, 'story')} />
      {stop.task_type !== 'arrive' && (
        <View style={styles.question}>
          <Text variant="label" color="warning">
            {t('task.worth', { count: isSecondTry ? calculateHalfPoints(stop) : stop.points })}
          </Text>
          <Text role="heading" aria-level={2} variant="heading">
            {localize(stop, 'question')}
          </Text>
        </View>
      )}
      {children}
    </PlayPage>
  );
}

const styles = StyleSheet.create({
  question: { gap: 2, marginTop: spacing.xs },
});
