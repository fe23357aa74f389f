import { useTranslation } from 'react-i18next';
import { DownloadCard } from '../../shared/components/DownloadCard.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useMediaPackProgress, useMediaPackState } from './useMediaPack.js';
import { useMediaPackActions } from './useMediaPackActions.js';

const NOTICES = {
  waitingForNetwork: { tone: 'neutral', icon: 'cloud-offline-outline' },
  waitingForWifi: { tone: 'neutral', icon: 'wifi' },
  hostBusy: { tone: 'neutral', icon: 'hourglass-outline' },
  retrying: { tone: 'warning' },
  failed: { tone: 'danger' },
  lowStorage: { tone: 'danger' },
};

const IDLE_STATUSES = ['loading', 'absent', 'complete'];

/** The media pack's state, progress and controls. */
export function MediaPackCard({ style }) {
  const { t } = useTranslation('mediaPack');
  const { formatMegabytes, formatNumber } = useLocale();
  const status = useMediaPackState((state) => state.status);
  const { downloadedBytes, totalBytes, progress } = useMediaPackProgress();
  const actions = useMediaPackActions(status);
  const isIdle = IDLE_STATUSES.includes(status);

  const size = formatMegabytes(totalBytes);
  const sizeText = isIdle
    ? size
    : t('progress', { done: formatNumber(downloadedBytes / 1e6), size });
  const subtitleParts = [t(`status.${status}`), totalBytes > 0 && sizeText];
  const requiredSize = formatMegabytes(totalBytes - downloadedBytes);

  return (
    <DownloadCard
      icon="images"
      hue="violet"
      title={t('title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      isComplete={status === 'complete'}
      progress={isIdle ? undefined : progress}
      notice={
        NOTICES[status] && { ...NOTICES[status], message: t(`notice.${status}`, { requiredSize }) }
      }
      actions={actions}
      style={style}
    />
  );
}
