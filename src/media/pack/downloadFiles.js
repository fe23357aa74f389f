import { downloadFile } from './downloadFile.js';

const CONCURRENCY = 4;

/**
 * Downloads `files` in order, four at a time, and resolves with `[{ file, error }]` of those that
 * failed. One bad file does not stop the others; four failures in a row mean that the connection
 * or the host is at fault, and end the round.
 */
export async function downloadFiles(context, files, signal) {
  const round = new AbortController();
  const abortRound = () => round.abort();
  const failures = [];
  let nextIndex = 0;
  let consecutiveFailureCount = 0;

  async function runWorker() {
    while (nextIndex < files.length && !signal.aborted && !round.signal.aborted) {
      const file = files[nextIndex++];
      try {
        await downloadFile(context, file, round.signal);
        consecutiveFailureCount = 0;
      } catch (error) {
        if (round.signal.aborted) return;
        failures.push({ file, error });
        consecutiveFailureCount += 1;
        if (consecutiveFailureCount === CONCURRENCY) abortRound();
      }
    }
  }

  signal.addEventListener('abort', abortRound);
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  signal.removeEventListener('abort', abortRound);
  return failures;
}
