import { sortBy } from 'es-toolkit/array/sortBy';
import { downloadFiles } from './downloadFiles.js';
import { fetchManifestFiles, getDownloadPriority } from './manifest.js';

// Android counts its reserved space as free, and the databases need room too.
const STORAGE_MARGIN_BYTES = 10_000_000;
const MAX_RETRY_AFTER_SECONDS = 300;

/**
 * Brings the files on disk into line with the host's manifest, retrying with backoff. It never
 * rejects: `onActivity` receives `downloading`, `retrying`, `hostBusy`, `lowStorage` or `failed`.
 * With `isManifestOnly` it only finds out what is missing.
 */
export async function synchronizePack(context, { isManifestOnly, onActivity, signal }) {
  const { storage, retryDelaysMs } = context;
  const failureCounts = new Map();
  let retryCount = 0;
  let minRemainingBytes = Infinity;

  async function runRound() {
    // Every round reads the manifest, because a file can fail for having changed on the host.
    await storage.setManifestFiles(await fetchManifestFiles(context, signal));
    if (isManifestOnly) return;
    if (!storage.isComplete) {
      onActivity('downloading');
      await storage.deleteUnusedFiles();
      await downloadMissingFiles(context, failureCounts, signal);
    }
    await storage.deleteUnusedFiles();
  }

  while (!signal.aborted) {
    const error = await runRound().then(
      () => null,
      (roundError) => roundError,
    );
    if (!error || signal.aborted) return;
    if (await isStorageLow(context)) return onActivity('lowStorage');

    if (storage.totalBytes > 0 && storage.remainingBytes < minRemainingBytes) {
      minRemainingBytes = storage.remainingBytes;
      retryCount = 0;
    }
    if (error.retryAfterSeconds > 0) {
      onActivity('hostBusy');
      await sleep(Math.min(error.retryAfterSeconds, MAX_RETRY_AFTER_SECONDS) * 1000, signal);
    } else if (retryCount < retryDelaysMs.length) {
      onActivity('retrying');
      await sleep(retryDelaysMs[retryCount++], signal);
    } else {
      return onActivity('failed');
    }
  }
}

/** Files that have failed go last, so that a run of bad files cannot block the rest. */
async function downloadMissingFiles(context, failureCounts, signal) {
  const { storage } = context;
  if (await isStorageLow(context)) {
    throw new Error(`Free space is below the ${storage.remainingBytes} bytes required`);
  }
  const getFailureCount = (file) => failureCounts.get(file.name) ?? 0;
  const files = sortBy(storage.listMissingFiles(), [getFailureCount, getDownloadPriority]);
  const failures = await downloadFiles(context, files, signal);
  failures.forEach(({ file }) => failureCounts.set(file.name, getFailureCount(file) + 1));
  if (failures.length > 0) throw failures.at(-1).error;
}

async function isStorageLow({ fileSystem, storage }) {
  const freeBytes = await fileSystem.getFreeBytes().catch((error) => {
    console.warn('Reading the free space failed; assuming that it suffices.', error);
    return Infinity;
  });
  return storage.remainingBytes > 0 && freeBytes < storage.remainingBytes + STORAGE_MARGIN_BYTES;
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
function sleep(delayMs, signal) {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishSleep, delayMs);
    signal.addEventListener('abort', finishSleep);
    function finishSleep() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishSleep);
      resolve();
    }
  });
}
