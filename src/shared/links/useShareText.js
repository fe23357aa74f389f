import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost.js';
import { useServices } from '../runtime/useRuntime.js';

/** Returns a function that opens the system's share sheet with plain text. */
export function useShareText() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return function shareText(text) {
    sharing.shareText(text).catch(() => showToast({ message: t('shareFailed'), tone: 'danger' }));
  };
}
