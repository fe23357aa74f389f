import { useConfirmation } from '../../shared/components/ConfirmationProvider.js';
import { useLocale } from '../../shared/i18n/useLocale.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useSetting } from '../../shared/settings/useSetting.js';
import { useMediaPackBytes, useMediaPackCommand } from './useMediaPack.js';

const ACTION_NAMES_BY_STATUS = {
  loading: [],
  absent: ['download'],
  downloading: ['pause'],
  hostBusy: ['pause'],
  paused: ['resume', 'remove'],
  waitingForNetwork: ['pause'],
  waitingForWifi: ['allowMobileData', 'pause'],
  retrying: ['retry', 'pause'],
  failed: ['retry', 'remove'],
  lowStorage: ['retry', 'remove'],
  complete: ['redownload', 'remove'],
};

/** Returns the `actions` of a `DownloadCard` for the media pack's `status`. */
export function useMediaPackActions(status) {
  const { t } = useTranslation('mediaPack');
  const { formatMegabytes } = useLocale();
  const size = formatMegabytes(useMediaPackBytes());
  const runCommand = useMediaPackCommand();
  const requestConfirmation = useConfirmation();
  const [, saveIsWifiOnly] = useSetting('isWifiOnly');

  async function confirmCommand(commandName, isDestructive) {
    const isConfirmed = await requestConfirmation({
      title: t(`confirm.${commandName}.title`),
      message: t(`confirm.${commandName}.message`, { size }),
      confirmLabel: t(`confirm.${commandName}.action`),
      isDestructive,
    });
    if (isConfirmed) runCommand(commandName);
  }

  const download = () => runCommand('download');
  const handlers = {
    download,
    resume: download,
    retry: download,
    pause: () => runCommand('pause'),
    allowMobileData: () => saveIsWifiOnly(false),
    redownload: () => confirmCommand('redownload', false),
    remove: () => confirmCommand('remove', true),
  };

  return ACTION_NAMES_BY_STATUS[status].map((name) => ({
    name,
    onPress: handlers[name],
    label: t(`actions.${name}`),
    accessibilityLabel: t(`actionNames.${name}`),
  }));
}
