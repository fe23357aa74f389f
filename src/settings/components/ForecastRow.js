import { useIsOffline } from '../../shared/device/useDevice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useIsForecastCached, useRefreshState } from '../../weather/hooks/useForecasts.js';
import { RefreshRow } from './RefreshRow.js';

function getSubtitleKey({ status, isCached, isOffline }) {
  if (status === 'refreshing') return 'refreshing';
  if (isCached) return 'cached';
  if (isOffline) return 'offline';
  return status === 'failed' ? 'failed' : 'missing';
}

/** Whether a forecast is stored for offline use. A press fetches one that is missing or stale. */
export function ForecastRow() {
  const { t } = useTranslation('settings');
  const { weather } = useRuntime();
  const { status } = useRefreshState();
  const isCached = useIsForecastCached();
  const isOffline = useIsOffline();
  return (
    <RefreshRow
      icon="partly-sunny"
      hue="cyan"
      title={t('offline.forecast.title')}
      subtitle={t(`offline.forecast.${getSubtitleKey({ status, isCached, isOffline })}`)}
      isRefreshing={status === 'refreshing'}
      onPress={weather.resumeSession}
    />
  );
}
