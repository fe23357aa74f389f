import { createStore } from 'zustand/vanilla';
import { subscribeToForeground } from '../device/subscribeToForeground.js';
import { getLocationStatus, getRemainingFixLifetimeMs, isUsableFix } from './locationRules.js';

// Android sends no event when location services are switched from the notification shade.
const ACCESS_POLL_INTERVAL_MS = 5000;

const INITIAL_ACCESS = {
  permission: 'undetermined',
  canAskAgain: true,
  isApproximate: false,
  areServicesEnabled: true,
};

/**
 * Shares one position watch. It runs only while the app is in the foreground and a consumer holds
 * it. `fix` is `{ lat, lon, accuracyMeters, timestamp }` while usable, and null otherwise.
 */
export function createLocationController({ location, clock }, device) {
  const store = createStore(() => ({ access: INITIAL_ACCESS, fix: null }));
  const consumers = new Set();
  let stopWatch = null;
  let expiryTimer = null;
  let pollTimer = null;
  let unsubscribeFromDevice = null;

  function clearFix() {
    clearTimeout(expiryTimer);
    store.setState({ fix: null });
  }

  function handleFix(fix) {
    const time = clock.getTime();
    if (isUsableFix(fix, time)) {
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(clearFix, getRemainingFixLifetimeMs(fix, time));
      store.setState({ fix });
    }
  }

  function endWatch() {
    stopWatch?.();
    stopWatch = null;
  }

  // The next access poll restarts the watch if location is available again.
  function handleWatchError() {
    endWatch();
    clearFix();
  }

  function updateWatch() {
    const isNeeded = consumers.size > 0 && device.store.getState().isForeground;
    const isAvailable = ['searching', 'ready'].includes(getLocationStatus(store.getState()));
    clearTimeout(pollTimer);
    if (isNeeded) {
      pollTimer = setTimeout(refreshAccess, ACCESS_POLL_INTERVAL_MS);
    }
    if (isNeeded && isAvailable) {
      stopWatch ??= location.watchPosition(handleFix, handleWatchError);
    } else {
      endWatch();
    }
    if (!isAvailable) {
      clearFix();
    }
  }

  function applyAccess(access) {
    store.setState({ access });
    updateWatch();
  }

  async function refreshAccess() {
    try {
      applyAccess(await location.getAccess());
    } catch (error) {
      console.warn('Reading the location permission failed.', error);
      updateWatch();
    }
  }

  // Timers do not run in the background, so the fix is dropped there before it can become stale.
  function handleForegroundChange(isForeground) {
    if (isForeground) {
      refreshAccess();
    } else {
      clearFix();
      updateWatch();
    }
  }

  return {
    store,
    refreshAccess,

    /** Shows the system's permission dialog. */
    async requestAccess() {
      applyAccess(await location.requestAccess());
    },

    /** Keeps the watch running until the returned function is called. Never asks for permission. */
    acquireWatch() {
      const consumer = {};
      consumers.add(consumer);
      updateWatch();
      return function releaseWatch() {
        consumers.delete(consumer);
        updateWatch();
      };
    },

    async start() {
      unsubscribeFromDevice = subscribeToForeground(device, handleForegroundChange);
      await refreshAccess();
    },

    stop() {
      unsubscribeFromDevice?.();
      consumers.clear();
      updateWatch();
      clearFix();
    },
  };
}
