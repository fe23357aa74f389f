// Shorter than a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 250;

/** Sums running time on the monotonic clock, and calls `onTick` while it runs. */
export function createStopwatch(clock, onTick) {
  let accumulatedMs = 0;
  let startTime = null;
  let tickTimer = null;

  function getElapsedMs() {
    return accumulatedMs + (startTime === null ? 0 : clock.getMonotonicTime() - startTime);
  }

  function stop() {
    accumulatedMs = getElapsedMs();
    startTime = null;
    clearInterval(tickTimer);
  }

  return {
    stop,
    getSeconds: () => Math.floor(getElapsedMs() / 1000),

    start() {
      stop();
      startTime = clock.getMonotonicTime();
      tickTimer = setInterval(onTick, TICK_INTERVAL_MS);
    },

    reset(seconds) {
      stop();
      accumulatedMs = seconds * 1000;
    },
  };
}
