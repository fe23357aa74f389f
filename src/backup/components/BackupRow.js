import { useMutation } from '@tanstack/react-query';
import { Icon } from '../../shared/components/Icon.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { Spinner } from '../../shared/components/Spinner.js';
import { showToast } from '../../shared/components/ToastHost.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSharing } from '../../shared/links/useSharing.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { exportBackup } from '../services/backupActions.js';
import { MAX_BACKUP_BYTES } from '../utils/backupFile.js';

/** A press writes the backup file and opens the share sheet. */
export function BackupRow() {
  const { t } = useTranslation('backup');
  const { formatMegabytes } = useLocale();
  const { shareFile } = useSharing();
  const runtime = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportBackup(runtime),
    onSuccess: (file) =>
      file ? shareFile(file) : showToast({ message: t('export.empty'), tone: 'accent' }),
    onError(error) {
      const key = error.code === 'tooLarge' ? 'export.tooLarge' : 'export.failed';
      showToast({ message: t(key, { limit: formatMegabytes(MAX_BACKUP_BYTES) }), tone: 'danger' });
    },
    meta: { hasInlineError: true },
  });
  return (
    <ListRow
      leading={<IconTile icon="archive" hue="green" />}
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      trailing={isPending ? <Spinner /> : <Icon name="share-outline" color="accentText" />}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}
