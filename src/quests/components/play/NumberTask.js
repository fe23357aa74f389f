import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button.js';
import { TextField } from '../../../shared/components/TextField.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { parseNumberAnswer } from '../../utils/numberAnswer.js';
import { calculateHalfPoints } from '../../utils/scoring.js';
import { TaskMessage } from './TaskMessage.js';
import { TaskPage } from './TaskPage.js';

/** The field stays above the keyboard, while the story with its figures scrolls behind it. */
export function NumberTask({ attempt, stop, firstTry, task }) {
  const { t } = useTranslation('quests');
  const [rejection, setRejection] = useState(null);
  const [isAnswering, setIsAnswering] = useState(false);
  const retryMessage =
    firstTry &&
    t('task.tryAnotherNumber', { answer: firstTry.answer, count: calculateHalfPoints(stop) });
  const message = rejection ?? retryMessage;

  function changeText(text) {
    setRejection(null);
    task.setDraft(text);
  }

  function submitNumber() {
    const number = parseNumberAnswer(task.draft);
    if (number === null) {
      setRejection(t('task.notInteger'));
    } else if (String(number) === firstTry?.answer) {
      setRejection(t('task.alreadyTried', { answer: firstTry.answer }));
    } else {
      task.submitAnswer(String(number));
    }
  }

  const footer = (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t('task.answerLabel')}
            placeholder={t('task.answerPlaceholder')}
            keyboardType={stop.correct_number < 0 ? 'numbers-and-punctuation' : 'number-pad'}
            submitBehavior="submit"
            autoCorrect={false}
            value={task.draft}
            onFocus={() => setIsAnswering(true)}
            onChangeText={changeText}
            onSubmitEditing={submitNumber}
          />
        </View>
        <Button
          label={t('task.checkShort')}
          aria-label={t('task.check')}
          onPress={submitNumber}
          style={styles.button}
        />
      </View>
      {message && <TaskMessage color="danger" message={message} />}
    </>
  );

  return <TaskPage attempt={attempt} task={task} isAnswering={isAnswering} footer={footer} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  button: { minHeight: 52, paddingHorizontal: spacing.lg },
});
