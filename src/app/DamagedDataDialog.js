import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../shared/components/Button.js';
import { Dialog } from '../shared/components/Dialog.js';
import { Notice } from '../shared/components/Notice.js';
import { useTranslation } from '../shared/i18n/useTranslation.js';
import { useRuntime } from '../shared/runtime/useRuntime.js';

/** Reports a damaged user.db once per launch, and lets the user keep it aside and start again. */
export function DamagedDataDialog() {
  const { t } = useTranslation('app');
  const { userDatabase, queryClient } = useRuntime();
  const isDamaged = useStore(userDatabase.store, (state) => state.isDamaged);
  const [isDismissed, setIsDismissed] = useState(false);
  const archiveMutation = useMutation({
    mutationFn: () => userDatabase.archiveDamagedFile(),
    onSuccess: () => queryClient.resetQueries({ queryKey: ['user'] }),
    meta: { hasInlineError: true },
  });

  if (!isDamaged || isDismissed) {
    return null;
  }
  return (
    <Dialog
      title={t('damagedData.title')}
      message={t('damagedData.message')}
      onDismiss={() => setIsDismissed(true)}
      actions={
        <>
          {archiveMutation.isError && <Notice tone="danger" message={t('damagedData.failed')} />}
          <Button
            label={t('damagedData.startAgain')}
            isBusy={archiveMutation.isPending}
            onPress={() => archiveMutation.mutate()}
          />
          <Button
            variant="secondary"
            label={t('damagedData.later')}
            onPress={() => setIsDismissed(true)}
          />
        </>
      }
    />
  );
}
