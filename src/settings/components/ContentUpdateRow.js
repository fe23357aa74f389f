import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useCatalog } from '../../content/useContent.js';
import { Icon } from '../../shared/components/Icon.js';
import { IconTile } from '../../shared/components/IconTile.js';
import { ListRow } from '../../shared/components/ListRow.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useTheme } from '../../shared/theme/useTheme.js';

/** The guide's edition and the result of the last update check. A press checks again. */
export function ContentUpdateRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { formatDate } = useLocale();
  const { meta } = useCatalog();
  const { contentUpdate } = useRuntime();
  const status = useStore(contentUpdate.store, (state) => state.status);
  const isOffline = useIsOffline();
  return (
    <ListRow
      aria-live="polite"
      leading={<IconTile icon="book" hue="blue" />}
      title={t('offline.update.title')}
      subtitle={t(`offline.update.${isOffline ? 'offline' : status}`, {
        date: formatDate(meta.published_at.slice(0, 10)),
      })}
      trailing={
        status === 'checking' ? (
          <ActivityIndicator color={colors.accentText} aria-hidden />
        ) : (
          <Icon name="refresh" color="accentText" />
        )
      }
      onPress={contentUpdate.checkForUpdate}
    />
  );
}
