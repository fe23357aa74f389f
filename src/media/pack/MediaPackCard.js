import { DownloadCard } from '../../shared/components/DownloadCard.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useMediaPackProgress, useMediaPackState } from './useMediaPack.js';
import { useMediaPackActions } from './useMediaPackActions.js';

const NOTICES = {
  waitingForNetwork: { tone: 'warning', icon: 'cloud-offline-outline' },
  waitingForWifi: { tone: 'warning', icon: 'wifi' },
  hostBusy: { tone: 'warning', icon: 'hourglass-outline' },
  retrying: { tone: 'warning' },
  failed: { tone: 'danger' },
  lowStorage: { tone: 'danger' },
};

const IDLE_STATUSES = ['loading', 'absent', 'complete'];

/** The media pack's state, progress and controls. */
export function MediaPackCard() {
  const { t } = useTranslation('mediaPack');
  const { formatMegabytes } = useLocale();
  const status = useMediaPackState((state) => state.status);
  const { totalBytes, remainingBytes, progress, progressText } = useMediaPackProgress();
  const actions = useMediaPackActions(status);
  const isIdle = IDLE_STATUSES.includes(status);

  const sizeText = isIdle && totalBytes > 0 ? formatMegabytes(totalBytes) : progressText;
  const requiredSize = formatMegabytes(remainingBytes);

  return (
    <DownloadCard
      icon="images"
      hue="violet"
      title={t('title')}
      subtitle={[t(`status.${status}`), sizeText].filter(Boolean).join(' · ')}
      isComplete={status === 'complete'}
      progress={isIdle ? undefined : progress}
      notice={
        NOTICES[status] && { ...NOTICES[status], message: t(`notice.${status}`, { requiredSize }) }
      }
      actions={actions}
    />
  );
}
