import { useStore } from 'zustand';
import { usePublishedDate } from '../../content/useContent.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { RefreshRow } from './RefreshRow.js';

/** The guide's edition and the result of the last update check. A press checks again. */
export function ContentUpdateRow() {
  const { t } = useTranslation('settings');
  const { formatDate } = useLocale();
  const publishedDate = usePublishedDate();
  const { contentUpdate } = useRuntime();
  const status = useStore(contentUpdate.store, (state) => state.status);
  const isOffline = useIsOffline();
  return (
    <RefreshRow
      icon="book"
      hue="blue"
      title={t('offline.update.title')}
      subtitle={t(`offline.update.${isOffline ? 'offline' : status}`, {
        date: formatDate(publishedDate),
      })}
      isRefreshing={status === 'checking'}
      onPress={contentUpdate.checkForUpdate}
    />
  );
}
