import { Notice } from '../../shared/components/Notice.js';
import { useIsOffline } from '../../shared/device/useDevice.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRefreshState } from '../hooks/useForecasts.js';

/** Reports a failed refresh. Offline, the missing connection is the whole explanation. */
export function FailureNotice() {
  const { t } = useTranslation('weather');
  const { status, failureReason } = useRefreshState();
  const isOffline = useIsOffline();
  if (status !== 'failed' || isOffline) {
    return null;
  }
  return (
    <Notice tone="warning" title={t('failure.title')} message={t(`failure.${failureReason}`)} />
  );
}
