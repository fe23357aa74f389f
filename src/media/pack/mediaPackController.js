import { getContentHostUrl } from '../../content/contentUpdate.js';
import { getNetworkRestriction } from '../../shared/device/networkRestriction.js';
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

  // The system suspends requests in the background, and the user may have freed space meanwhile.
  function resumeOnForeground({ isForeground }, previousState) {
    const isComplete = pack.store.getState().status === 'complete';
    if (isForeground && !previousState.isForeground && !isComplete) refresh().catch(reportFailure);
  }

  function refreshOnContentUpdate({ catalog }, previousState) {
    if (catalog.meta.version !== previousState.catalog.meta.version) refresh().catch(reportFailure);
  }

  return {
    ...pack,

    start() {
      applyNetworkRestriction();
      unsubscribeFunctions = [
        device.store.subscribe(applyNetworkRestriction),
        settings.store.subscribe(applyNetworkRestriction),
        device.store.subscribe(resumeOnForeground),
        content.store.subscribe(refreshOnContentUpdate),
      ];
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      dispose().catch(reportFailure);
    },
  };
}
