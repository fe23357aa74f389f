import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { DownloadCard } from '../../shared/components/DownloadCard.js';
import { showToast } from '../../shared/components/ToastHost.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useRuntime } from '../../shared/runtime/useRuntime.js';
import { useSetting } from '../../shared/settings/useSetting.js';
import { useTilePackState } from '../hooks/useTilePack.js';

const VIEWS_BY_STATUS = {
  checking: { subtitle: 'checking', actionNames: [] },
  missing: { subtitle: 'description', actionNames: ['download'] },
  downloading: { subtitle: 'progress', actionNames: ['pause'] },
  waitingForNetwork: {
    subtitle: 'progress',
    notice: { tone: 'warning', icon: 'cloud-offline-outline' },
    actionNames: ['pause'],
  },
  waitingForWifi: {
    subtitle: 'progress',
    notice: { tone: 'warning', icon: 'wifi' },
    actionNames: ['allowMobileData', 'pause'],
  },
  paused: { subtitle: 'pausedProgress', actionNames: ['resume', 'remove'] },
  failed: { subtitle: 'progress', notice: { tone: 'danger' }, actionNames: ['retry', 'remove'] },
  downloaded: { subtitle: 'downloaded', actionNames: ['remove'] },
};

function useActions(actionNames) {
  const { t } = useTranslation('map');
  const { download, pause, remove } = useRuntime().tilePack;
  const [, saveIsWifiOnly] = useSetting('isWifiOnly');
  const requestConfirmation = useConfirmation();

  async function confirmAndRemove() {
    const isConfirmed = await requestConfirmation({
      title: t('tiles.deleteTitle'),
      message: t('tiles.deleteMessage'),
      confirmLabel: t('tiles.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await remove().catch(() => showToast({ message: t('tiles.deleteFailed'), tone: 'danger' }));
    }
  }

  const handlers = {
    download,
    resume: download,
    retry: download,
    pause,
    remove: confirmAndRemove,
    allowMobileData: () => saveIsWifiOnly(false),
  };
  return actionNames.map((name) => ({
    name,
    onPress: handlers[name],
    label: t(`tiles.actions.${name}`),
    accessibilityLabel: t(`tiles.actionLabels.${name}`),
  }));
}

function TilePackStatusCard({ status, progress, bytes }) {
  const { t } = useTranslation('map');
  const { formatMegabytes } = useLocale();
  const { subtitle, notice, actionNames } = VIEWS_BY_STATUS[status];
  const isComplete = status === 'downloaded';
  const hasStarted = progress > 0 || status === 'downloading';
  const subtitleKey = notice && !hasStarted ? 'description' : subtitle;
  return (
    <DownloadCard
      icon="map"
      hue="green"
      title={t('tiles.title')}
      subtitle={t(`tiles.${subtitleKey}`, {
        percent: Math.floor(progress * 100),
        size: formatMegabytes(bytes),
      })}
      isComplete={isComplete}
      progress={hasStarted && !isComplete ? progress : undefined}
      notice={notice && { ...notice, message: t(`tiles.notices.${status}`) }}
      actions={useActions(actionNames)}
    />
  );
}

/** The offline map's status and controls. It shows nothing in a build without a map. */
export function TilePackCard() {
  const state = useTilePackState((tilePackState) => tilePackState);
  return state.status === 'unavailable' ? null : <TilePackStatusCard {...state} />;
}
