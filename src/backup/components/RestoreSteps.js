import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../shared/components/Button.js';
import { GuardedButton } from '../../shared/components/GuardedButton.js';
import { IconHeading } from '../../shared/components/IconHeading.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Notice } from '../../shared/components/Notice.js';
import { RowGroup } from '../../shared/components/RowGroup.js';
import { Screen } from '../../shared/components/Screen.js';
import { BackHeader } from '../../shared/components/ScreenHeader.js';
import { getSaveErrorKey } from '../../shared/database/database.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { spacing } from '../../shared/theme/tokens.js';
import { getCanalDate } from '../../shared/utils/time.js';
import { BackupError, MAX_BACKUP_BYTES } from '../utils/backupFile.js';
import { MergeSummary } from './MergeSummary.js';

const INTRODUCTION_ICONS = {
  create: 'phone-portrait-outline',
  choose: 'document-outline',
  review: 'shield-checkmark-outline',
};

const ERROR_ICONS = {
  tooLarge: 'scale-outline',
  unreadable: 'cloud-offline-outline',
  foreign: 'help-circle-outline',
  newerVersion: 'arrow-up-circle-outline',
  damaged: 'warning-outline',
  database: 'alert-circle-outline',
};

function StepScreen(screenProps) {
  const { t } = useTranslation('backup');
  return <Screen header={<BackHeader title={t('restore.screenTitle')} />} {...screenProps} />;
}

function StepHeading(headingProps) {
  return (
    <View aria-live="polite" style={styles.heading}>
      <IconHeading size="compact" {...headingProps} />
    </View>
  );
}

function DoneButton() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  return <GuardedButton label={t('done')} onPress={() => navigation.goBack()} />;
}

export function IntroductionStep({ isBusy, onPickFile }) {
  const { t } = useTranslation('backup');
  return (
    <StepScreen footer={<Button label={t('chooseFile')} isBusy={isBusy} onPress={onPickFile} />}>
      <StepHeading
        icon="folder-open"
        title={t('introduction.title')}
        message={t('introduction.message')}
      />
      <RowGroup>
        {Object.entries(INTRODUCTION_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`introduction.${name}.title`)}
            subtitle={t(`introduction.${name}.message`)}
          />
        ))}
      </RowGroup>
    </StepScreen>
  );
}

export function ErrorStep({ error, isBusy, onPickFile }) {
  const { t } = useTranslation('backup');
  const { formatMegabytes } = useLocale();
  const code = error instanceof BackupError ? error.code : 'database';
  return (
    <StepScreen
      footer={<Button label={t('chooseAnotherFile')} isBusy={isBusy} onPress={onPickFile} />}
    >
      <View style={styles.error}>
        <StepHeading
          icon={ERROR_ICONS[code]}
          tone="danger"
          title={t(`errors.${code}.title`)}
          message={t(`errors.${code}.message`, { limit: formatMegabytes(MAX_BACKUP_BYTES) })}
        />
        <Notice icon="shield-checkmark-outline" message={t('nothingChanged')} />
      </View>
    </StepScreen>
  );
}

export function PreviewStep({ preview, restoreMutation, isBusy, onPickFile }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useLocale();
  const { createdAt, summary } = preview;
  const { mutate, error, isPending } = restoreMutation;
  const restoreButton = (
    <GuardedButton label={t('preview.confirm')} isBusy={isPending} onPress={() => mutate()} />
  );
  return (
    <StepScreen
      footer={
        <>
          {error && (
            <Notice tone="danger" message={`${t(getSaveErrorKey(error))} ${t('nothingChanged')}`} />
          )}
          {summary.hasChanges ? restoreButton : <DoneButton />}
        </>
      }
    >
      <StepHeading
        icon="archive"
        title={t('preview.title', { date: formatDate(getCanalDate(createdAt)) })}
        message={t(summary.hasChanges ? 'preview.message' : 'preview.noChanges')}
      />
      <MergeSummary summary={summary} step="preview" />
      <Button
        variant="plain"
        label={t('chooseAnotherFile')}
        disabled={isBusy || isPending}
        onPress={onPickFile}
      />
    </StepScreen>
  );
}

export function ResultStep({ summary }) {
  const { t } = useTranslation('backup');
  return (
    <StepScreen footer={<DoneButton />}>
      <StepHeading
        icon="checkmark"
        tone="success"
        title={t('result.title')}
        message={t('result.message')}
      />
      <MergeSummary summary={summary} step="result" />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  error: { flexGrow: 1, justifyContent: 'center', gap: spacing.gap },
});
