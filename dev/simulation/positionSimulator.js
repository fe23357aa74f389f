import { createStore } from 'zustand/vanilla';
import { createRoutePositions } from './routePositions.js';

export const FIX_INTERVAL_MS = 1000;

/** Moves the fake location along a route. It runs on while the developer panel is closed. */
function createPositionSimulator() {
  const store = createStore(() => ({
    routeId: null,
    isReversed: false,
    speedKmh: 50,
    noiseMeters: 8,
    fraction: 0,
    isRunning: false,
  }));
  let timer = null;

  function pause() {
    clearInterval(timer);
    store.setState({ isRunning: false });
  }

  return {
    store,
    pause,

    /** Continues from `fraction` of the route. The dev services emit the position every second. */
    resume(record, fakeLocation) {
      pause();
      const { isReversed, speedKmh, noiseMeters, fraction } = store.getState();
      const stepMeters = (speedKmh / 3600) * FIX_INTERVAL_MS;
      const positions = createRoutePositions(record, { isReversed, stepMeters, noiseMeters });
      let index = fraction < 1 ? Math.floor(fraction * positions.length) : 0;

      function advancePosition() {
        fakeLocation.store.setState({ position: positions[index] });
        index += 1;
        store.setState({ fraction: index / positions.length });
        if (index === positions.length) pause();
      }

      store.setState({ isRunning: true });
      timer = setInterval(advancePosition, FIX_INTERVAL_MS);
      advancePosition();
    },
  };
}

export const positionSimulator = createPositionSimulator();
