import { createStore } from 'zustand/vanilla';
import { createTripPositions } from './tripPositions.js';

const FIX_INTERVAL_MS = 1000;

/** Moves the fake location along a route. It runs on while the developer panel is closed. */
function createTripSimulator() {
  const store = createStore(() => ({
    routeId: null,
    isReversed: false,
    speedKmh: 50,
    noiseMeters: 8,
    fraction: 0,
    isRunning: false,
  }));
  let timer = null;

  function pauseTrip() {
    clearInterval(timer);
    store.setState({ isRunning: false });
  }

  return {
    store,
    pauseTrip,

    /** Travels on from `fraction` of the trip. The dev services emit the position every second. */
    resumeTrip(record, fakeLocation) {
      pauseTrip();
      const { isReversed, speedKmh, noiseMeters, fraction } = store.getState();
      const stepMeters = (speedKmh / 3600) * FIX_INTERVAL_MS;
      const positions = createTripPositions(record, { isReversed, stepMeters, noiseMeters });
      let index = fraction < 1 ? Math.floor(fraction * positions.length) : 0;

      function advanceTrip() {
        fakeLocation.store.setState({ position: positions[index] });
        index += 1;
        store.setState({ fraction: index / positions.length });
        if (index === positions.length) pauseTrip();
      }

      store.setState({ isRunning: true });
      timer = setInterval(advanceTrip, FIX_INTERVAL_MS);
      advanceTrip();
    },
  };
}

export const tripSimulator = createTripSimulator();
