import { getContentHostUrl } from '../../content/contentUpdate.js';
import { getNetworkRestriction } from '../../shared/device/networkRestriction.js';
import { subscribeToForeground } from '../../shared/device/subscribeToForeground.js';
import { subscribeToChange } from '../../shared/utils/subscribeToChange.js';
import { createMediaPack } from './mediaPack.js';

function reportFailure(error) {
  console.warn('Updating the media pack failed.', error);
}

/** Connects the media pack to the network, "Wi-Fi only" and content updates. */
export function createMediaPackController({ services, device, settings, content }) {
  const { refresh, setNetworkRestriction, dispose, ...pack } = createMediaPack({
    fileSystem: services.fileSystem,
    fetch: services.fetch,
    hostUrl: getContentHostUrl(services.config),
  });
  let unsubscribeFunctions = [];

  function applyNetworkRestriction() {
    const restriction = getNetworkRestriction(device.store.getState(), settings.store.getState());
    setNetworkRestriction(restriction).catch(reportFailure);
  }

  function refreshPack() {
    refresh().catch(reportFailure);
  }

  // The system suspends requests in the background, and the user may have freed space meanwhile.
  function resumeOnForeground(isForeground) {
    if (isForeground && pack.store.getState().status !== 'complete') refreshPack();
  }

  return {
    ...pack,

    start() {
      applyNetworkRestriction();
      unsubscribeFunctions = [
        device.store.subscribe(applyNetworkRestriction),
        settings.store.subscribe(applyNetworkRestriction),
        subscribeToForeground(device, resumeOnForeground),
        subscribeToChange(content.store, ({ catalog }) => catalog.meta.version, refreshPack),
      ];
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      dispose().catch(reportFailure);
    },
  };
}
