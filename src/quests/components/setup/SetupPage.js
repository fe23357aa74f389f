import { StyleSheet } from 'react-native';
import { Screen } from '../../../shared/components/Screen.js';
import { BackHeader } from '../../../shared/components/ScreenHeader.js';
import { Text } from '../../../shared/components/Text.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { spacing } from '../../../shared/theme/tokens.js';
import { StepProgress } from '../StepProgress.js';

/** One step of the wizard. `progress` is `{ stepIndex, stepCount }`. */
export function SetupPage({ title, progress: { stepIndex, stepCount }, ...screenProps }) {
  const { t } = useTranslation('quests');
  const stepNumber = (
    <Text
      variant="label"
      color="muted"
      aria-label={t('setup.step', { number: stepIndex + 1, total: stepCount })}
    >
      {`${stepIndex + 1} / ${stepCount}`}
    </Text>
  );
  const header = (
    <>
      <BackHeader title={title} trailing={stepNumber} />
      <StepProgress count={stepCount} currentIndex={stepIndex} style={styles.progress} />
    </>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
