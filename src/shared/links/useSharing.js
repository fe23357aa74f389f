import { showToast } from '../components/ToastHost.js';
import { isDiskFullError } from '../database/database.js';
import { useTranslation } from '../i18n/useTranslation.js';
import { useServices } from '../runtime/useRuntime.js';

/** Returns `shareText(text)` and `shareFile({ fileName, mimeType, text })`, which report failure. */
export function useSharing() {
  const { t } = useTranslation();
  const { sharing } = useServices();

  function showFailure(error) {
    showToast({ message: t(isDiskFullError(error) ? 'diskFull' : 'shareFailed'), tone: 'danger' });
  }

  return {
    shareText: (text) => sharing.shareText(text).catch(showFailure),
    shareFile: (file) => sharing.shareFile(file).catch(showFailure),
  };
}
