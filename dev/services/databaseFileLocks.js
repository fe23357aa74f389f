const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 10_000;

/** `handle` is a file or a directory of the origin private file system. */
async function hasLockedFile(handle) {
  if (handle.kind === 'directory') {
    const childHandles = await Array.fromAsync(handle.values());
    return (await Promise.all(childHandles.map(hasLockedFile))).includes(true);
  }
  try {
    // Aborting the stream leaves the file unchanged.
    const stream = await handle.createWritable();
    await stream.abort();
    return false;
  } catch (error) {
    return error.name === 'NoModificationAllowedError';
  }
}

/**
 * In a browser, expo-sqlite's worker locks the database files, and a worker that is busy during a
 * reload outlives its page by seconds. A new worker that meets such a lock fails permanently.
 */
export async function waitForDatabaseFileLocks() {
  const rootHandle = await navigator.storage.getDirectory();
  const deadline = performance.now() + TIMEOUT_MS;
  while (await hasLockedFile(rootHandle)) {
    if (performance.now() > deadline) {
      throw new Error(
        'The database files are locked. Close the other tab of the preview, and reload.',
      );
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
