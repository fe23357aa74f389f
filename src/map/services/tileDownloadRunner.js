import { REGION_BOUNDS } from '../../shared/utils/geo.js';

const INACTIVITY_TIMEOUT_MS = 30_000;

/** Mapbox reports a pack with 0 of 0 resources as complete, so only the counts decide. */
export function isComplete({ completedCount, requiredCount }) {
  return requiredCount > 0 && completedCount === requiredCount;
}

/** Runs one download at a time, and fails it when no resource completes within the timeout. */
export function createDownloadRunner({ runOnPack, onProgress, onFailure }) {
  let currentRun = null;
  let timer = null;

  function stop() {
    clearTimeout(timer);
    if (currentRun) {
      currentRun = null;
      runOnPack((pack) => pack.pause()).catch((error) =>
        console.warn('Pausing the tile pack failed.', error),
      );
    }
  }

  function start() {
    const run = { completedCount: -1 };

    function handleFailure() {
      if (currentRun !== run) return;
      stop();
      onFailure();
    }

    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(handleFailure, INACTIVITY_TIMEOUT_MS);
    }

    function handleProgress(packStatus) {
      if (currentRun !== run) return;
      if (packStatus.completedCount > run.completedCount) restartTimer();
      run.completedCount = packStatus.completedCount;
      if (isComplete(packStatus)) {
        // Not paused: Mapbox may still be storing the pack's style.
        clearTimeout(timer);
        currentRun = null;
      }
      onProgress(packStatus);
    }

    currentRun = run;
    restartTimer();
    const options = { bounds: REGION_BOUNDS, onProgress: handleProgress, onError: handleFailure };
    runOnPack((pack) => pack.start(options)).catch(handleFailure);
  }

  return { start, stop, isRunning: () => currentRun !== null };
}
