import { Platform } from 'react-native';
import { showToast } from '../components/ToastHost.js';
import { useTranslation } from '../i18n/useTranslation.js';
import { useServices } from '../runtime/useRuntime.js';
import { createDirectionsUrl, isAllowedLink } from './links.js';

/** Returns `openLink(url)` and `openDirections(poi)`; a `{ lat, lon }` also serves as `poi`. */
export function useLinks() {
  const { t } = useTranslation();
  const { linking } = useServices();

  function showLinkFailure() {
    showToast({ message: t('linkFailed'), tone: 'danger' });
  }

  function openLink(url) {
    if (isAllowedLink(url)) {
      linking.openUrl(url).catch(showLinkFailure);
    } else {
      showLinkFailure();
    }
  }

  return { openLink, openDirections: (poi) => openLink(createDirectionsUrl(poi, Platform.OS)) };
}
