import { useMutation } from '@tanstack/react-query';
import { Button } from '../../../shared/components/Button.js';
import { EmptyState } from '../../../shared/components/EmptyState.js';
import { GuardedButton } from '../../../shared/components/GuardedButton.js';
import { useTranslation } from '../../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../../shared/runtime/useRuntime.js';
import { SetupPage } from './SetupPage.js';

/** Asks before the clock starts, because Android's permission dialog would pause the attempt. */
export function LocationStep({ setup }) {
  const { t } = useTranslation('quests');
  const { location } = useRuntime();
  // Whatever the result, the next step says whether arrival can be detected.
  const accessMutation = useMutation({
    mutationFn: () => location.requestAccess(),
    meta: { hasInlineError: true },
    onSettled: setup.goToNextStep,
  });

  const footer = (
    <>
      <Button variant="plain" label={t('location.skip')} onPress={setup.goToNextStep} />
      <GuardedButton
        label={t('location.allow')}
        isBusy={accessMutation.isPending}
        onPress={() => accessMutation.mutate()}
      />
    </>
  );

  return (
    <SetupPage title={t('location.title')} progress={setup.progress} footer={footer}>
      <EmptyState
        icon="navigate"
        title={t('location.reasonTitle')}
        message={t('location.reason')}
      />
    </SetupPage>
  );
}
