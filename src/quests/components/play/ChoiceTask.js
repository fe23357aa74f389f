import { useRef } from 'react';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button.js';
import { Icon } from '../../../shared/components/Icon.js';
import { Text } from '../../../shared/components/Text.js';
import { Touchable } from '../../../shared/components/Touchable.js';
import { useLocale } from '../../../shared/i18n/useLocale.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useServices } from '../../../shared/runtime/useRuntime.js';
import { radii, spacing } from '../../../shared/theme/tokens.js';
import { createThemedStyles } from '../../../shared/theme/useTheme.js';
import { calculateHalfPoints } from '../../utils/scoring.js';
import { TaskMessage } from './TaskMessage.js';
import { TaskPage } from './TaskPage.js';

function Option({ index, label, isSelected, isWrong, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isWrong}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption, isWrong && styles.wrongOption]}
    >
      <View style={[styles.mark, isSelected && styles.selectedMark, isWrong && styles.wrongMark]}>
        {isWrong ? (
          <Icon name="close" size={20} color="onFill" />
        ) : (
          <Text variant="strong" color={isSelected ? 'onFill' : 'text'} maxFontSizeMultiplier={1.2}>
            {String.fromCharCode('A'.charCodeAt(0) + index)}
          </Text>
        )}
      </View>
      <Text variant="strong" color={isWrong ? 'muted' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `firstTry` is the stop's stored wrong answer, if any, and `task` comes from `useStopTask`. */
export function ChoiceTask({ attempt, stop, firstTry, task }) {
  const { t } = useTranslation('quests');
  const { localize } = useLocale();
  const { haptics } = useServices();
  const styles = useStyles();
  const pageRef = useRef(null);
  const retryMessage = firstTry && t('task.tryAgain', { count: calculateHalfPoints(stop) });

  function selectOption(index) {
    haptics.playSelection();
    task.setDraft(String(index));
  }

  const footer = (
    <>
      {retryMessage && <TaskMessage color="danger" message={retryMessage} />}
      {task.draft === '' ? (
        <Button
          variant="secondary"
          icon="arrow-down"
          label={t('task.choose')}
          onPress={() => pageRef.current.scrollToTask()}
        />
      ) : (
        <Button label={t('task.check')} onPress={() => task.submitAnswer(task.draft)} />
      )}
    </>
  );

  return (
    <TaskPage
      ref={pageRef}
      attempt={attempt}
      task={task}
      isAnswering={Boolean(task.draft || firstTry)}
      footer={footer}
    >
      <View role="radiogroup" aria-label={localize(stop, 'question')} style={styles.options}>
        {localize(stop, 'options').map((label, index) => (
          <Option
            key={index}
            index={index}
            label={label}
            isSelected={task.draft === String(index)}
            isWrong={firstTry?.answer === String(index)}
            onPress={() => selectOption(index)}
          />
        ))}
      </View>
    </TaskPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  // Disabled, but not dimmed, so that the first try stays readable.
  wrongOption: { opacity: 1 },
  mark: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  selectedMark: { backgroundColor: colors.accent },
  wrongMark: { backgroundColor: colors.dangerFill },
  label: { flex: 1 },
}));
