import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { PackStorage } from './packStorage.js';
import { synchronizePack } from './synchronizePack.js';

const TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [1, 2, 4, 8, 15, 30, 60, 120, 300].map((seconds) => seconds * 1000);

/**
 * The media pack and its download. `store` holds `{ status, downloadedBytes, totalBytes }`, and
 * also notifies when a result of `getUri` may have changed. `totalBytes` is 0 without a manifest.
 *
 * `status` is `loading`, `absent`, `complete`, `paused`, the network restriction (`waitingForNetwork`,
 * `waitingForWifi`), or the activity of `synchronizePack`.
 */
export function createMediaPack({
  fileSystem,
  fetch,
  hostUrl,
  timeoutMs = TIMEOUT_MS,
  retryDelaysMs = RETRY_DELAYS_MS,
}) {
  const store = createStore(() => ({ status: 'loading', downloadedBytes: 0, totalBytes: 0 }));
  const storage = new PackStorage(fileSystem, publishState);
  const context = { fileSystem, fetch, hostUrl, timeoutMs, retryDelaysMs, storage };
  const mutex = new Mutex();
  let isLoaded = false;
  let isDisposed = false;
  // Undefined until the first call of `setNetworkRestriction`; nothing downloads before that.
  let networkRestriction;
  let activity = 'downloading';
  let run = null;

  function getStatus() {
    if (!isLoaded) return 'loading';
    if (storage.intent === 'none') return 'absent';
    if (storage.isComplete) return 'complete';
    if (storage.intent === 'pause') return 'paused';
    return networkRestriction ?? activity;
  }

  function publishState() {
    const { totalBytes, remainingBytes } = storage;
    store.setState({
      status: getStatus(),
      downloadedBytes: totalBytes - remainingBytes,
      totalBytes,
    });
  }

  function setActivity(nextActivity) {
    activity = nextActivity;
    publishState();
  }

  function startRun() {
    // A complete pack checks its manifest on mobile data too, so that it can report an update.
    const isManifestOnly = networkRestriction === 'waitingForWifi' && storage.isComplete;
    if (isDisposed || storage.intent !== 'download') return;
    if (networkRestriction !== null && !isManifestOnly) return;
    const controller = new AbortController();
    const options = { isManifestOnly, onActivity: setActivity, signal: controller.signal };
    run = { controller, promise: synchronizePack(context, options) };
  }

  /** Stops the download, applies `change`, and starts again if it may. Calls never overlap. */
  function restartWith(change) {
    return mutex.runExclusive(async () => {
      const previousRun = run;
      run = null;
      previousRun?.controller.abort();
      try {
        await previousRun?.promise;
        if (!isLoaded) await loadStorage();
        await change?.();
      } finally {
        setActivity('downloading');
        startRun();
      }
    });
  }

  async function loadStorage() {
    try {
      await storage.load();
      // A pause that outlived its download would hold back every later update.
      if (storage.isComplete) await storage.setIntent('download');
    } finally {
      isLoaded = true;
    }
  }

  return {
    store,

    /** Returns the local URI of the verified file for `key`, or null. */
    getUri: (key) => storage.getUri(key),

    /** Reads the host's manifest again, and fetches whatever a requested pack lacks. */
    refresh: () => restartWith(),

    /** `restriction` comes from `getNetworkRestriction`. The first call reads the disk. */
    async setNetworkRestriction(restriction) {
      if (restriction === networkRestriction) return;
      networkRestriction = restriction;
      await restartWith();
    },

    /** Starts, resumes or retries the download. */
    download: () => restartWith(() => storage.setIntent('download')),

    pause: () => restartWith(() => storage.setIntent(storage.isComplete ? 'download' : 'pause')),

    redownload: () =>
      restartWith(() => {
        storage.markAllMissing();
        return storage.setIntent('download');
      }),

    remove: () => restartWith(() => storage.deleteAll()),

    dispose() {
      isDisposed = true;
      return restartWith();
    },
  };
}
