import { createStore } from 'zustand/vanilla';
import { canRefreshAutomatically } from '../shared/device/networkRestriction.js';
import { getContentHostUrl, updateContent } from './contentUpdate.js';

// A phone can keep the app in memory for weeks without another launch.
const RECHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;

/**
 * Checks for new content at launch, or as soon as the phone is online. `status` is 'unchecked',
 * 'checking', 'failed' or a result of `updateContent`; a failure also sets `error`.
 */
export function createContentUpdateController({ services, device, content }) {
  const { fetch, clock, config } = services;
  const store = createStore(() => ({ status: 'unchecked', error: null }));
  const abortController = new AbortController();
  let nextCheckTime = -Infinity;
  let unsubscribe = null;

  async function checkForUpdate() {
    if (store.getState().status === 'checking') return;
    store.setState({ status: 'checking', error: null });
    try {
      const hostUrl = getContentHostUrl(config);
      const status = await updateContent({
        fetch,
        hostUrl,
        content,
        signal: abortController.signal,
      });
      nextCheckTime = clock.getTime() + RECHECK_INTERVAL_MS;
      store.setState({ status });
    } catch (error) {
      store.setState({ status: 'failed', error });
    }
  }

  function checkIfDue() {
    const isDue = clock.getTime() >= nextCheckTime;
    if (isDue && canRefreshAutomatically(device.store.getState())) checkForUpdate();
  }

  return {
    store,
    checkForUpdate,

    start() {
      unsubscribe = device.store.subscribe(checkIfDue);
      checkIfDue();
    },

    stop() {
      unsubscribe?.();
      abortController.abort();
    },
  };
}
