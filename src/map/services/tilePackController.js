import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { getNetworkRestriction } from '../../shared/device/networkRestriction.js';
import { createDownloadRunner, isComplete } from './tileDownloadRunner.js';

const REQUEST_STORAGE_KEY = 'tilePack.isRequested';
const MISSING_STATE = { status: 'missing', progress: 0, bytes: 0 };

function convertToProgress({ completedCount, requiredCount, bytes }) {
  return { progress: requiredCount > 0 ? completedCount / requiredCount : 0, bytes };
}

function convertToIdleState(packStatus) {
  if (!packStatus?.completedCount) return MISSING_STATE;
  return {
    ...convertToProgress(packStatus),
    status: isComplete(packStatus) ? 'downloaded' : 'paused',
  };
}

/** Returns the status in which a requested download waits, or null if it may run. */
function getWaitingStatus(deviceState, settingsState) {
  // Mapbox allows mobile data, and in the background no network event would stop it.
  const backgroundStatus = deviceState.isForeground ? null : 'paused';
  return getNetworkRestriction(deviceState, settingsState) ?? backgroundStatus;
}

/**
 * Manages the region's map tiles. The store holds `{ status, progress, bytes }`; `status` is
 * 'unavailable', 'checking', 'missing', 'downloading', 'waitingForNetwork', 'waitingForWifi',
 * 'paused', 'failed' or 'downloaded'. A requested download continues after a restart.
 */
export function createTilePackController({ services, device, settings }) {
  const { map, keyValueStorage } = services;
  const store = createStore(() => ({
    ...MISSING_STATE,
    status: map.isAvailable ? 'checking' : 'unavailable',
  }));
  const mutex = new Mutex();
  const runOnPack = (operation) => mutex.runExclusive(() => operation(map.tilePack));
  const runner = createDownloadRunner({
    runOnPack,
    onProgress: handleProgress,
    onFailure: () => store.setState({ status: 'failed' }),
  });
  let isRequested = false;
  let unsubscribeFunctions = [];

  function setRequested(nextValue) {
    isRequested = nextValue;
    keyValueStorage
      .setItem(REQUEST_STORAGE_KEY, String(nextValue))
      .catch((error) => console.warn(`Storing "${REQUEST_STORAGE_KEY}" failed.`, error));
  }

  function handleProgress(packStatus) {
    if (isComplete(packStatus)) {
      setRequested(false);
      store.setState(convertToIdleState(packStatus));
    } else {
      store.setState(convertToProgress(packStatus));
    }
  }

  function updateDownload() {
    if (!isRequested) return;
    const waitingStatus = getWaitingStatus(device.store.getState(), settings.store.getState());
    store.setState({ status: waitingStatus ?? 'downloading' });
    if (waitingStatus) {
      runner.stop();
    } else if (!runner.isRunning()) {
      runner.start();
    }
  }

  async function readStoredState() {
    try {
      const packStatus = await runOnPack((pack) => pack.getStatus());
      const wasRequested = (await keyValueStorage.getItem(REQUEST_STORAGE_KEY)) === 'true';
      return { state: convertToIdleState(packStatus), wasRequested };
    } catch (error) {
      console.warn('Reading the status of the tile pack failed.', error);
      return { state: MISSING_STATE, wasRequested: false };
    }
  }

  return {
    store,

    async start() {
      if (!map.isAvailable) return;
      unsubscribeFunctions = [device, settings].map((source) =>
        source.store.subscribe(updateDownload),
      );
      const { state, wasRequested } = await readStoredState();
      if (store.getState().status !== 'checking' || unsubscribeFunctions.length === 0) return;
      store.setState(state);
      isRequested = wasRequested && state.status !== 'downloaded';
      updateDownload();
    },

    stop() {
      unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
      runner.stop();
    },

    /** Starts, resumes or retries. Does nothing if the pack is downloaded or unavailable. */
    download() {
      if (['unavailable', 'downloaded'].includes(store.getState().status)) return;
      setRequested(true);
      updateDownload();
    },

    pause() {
      setRequested(false);
      runner.stop();
      store.setState(({ progress }) => ({ status: progress > 0 ? 'paused' : 'missing' }));
    },

    /** Rejects, and keeps the status, if Mapbox cannot delete the pack. */
    async remove() {
      setRequested(false);
      runner.stop();
      await runOnPack((pack) => pack.remove());
      store.setState(MISSING_STATE);
    },
  };
}
