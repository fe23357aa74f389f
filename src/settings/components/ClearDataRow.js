import { useMutation } from '@tanstack/react-query';
import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Spinner } from '../../shared/components/Spinner.js';
import { showToast } from '../../shared/components/ToastHost.js';
import { isDiskFullError } from '../../shared/database/database.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';

export function ClearDataRow() {
  const { t } = useTranslation('settings');
  const { dataClearing } = useRuntime();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useMutation({
    mutationFn: dataClearing.clearUserData,
    // This toast also replaces any "Undo" toast, which could write a deleted record back.
    onSuccess: () => showToast({ message: t('clear.done') }),
    onError(error) {
      const key = isDiskFullError(error) ? 'clear.diskFull' : 'clear.failed';
      showToast({ message: t(key), tone: 'danger' });
    },
    meta: { hasInlineError: true },
  });

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: t('clear.question'),
      message: t('clear.warning'),
      confirmLabel: t('clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return (
    <ListRow
      icon="trash-outline"
      color="danger"
      title={t('clear.title')}
      subtitle={t('clear.subtitle')}
      trailing={isPending && <Spinner color="danger" />}
      aria-busy={isPending}
      disabled={isPending}
      onPress={confirmClearing}
    />
  );
}
