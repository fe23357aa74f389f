import { createStore } from 'zustand/vanilla';

const ACCURACY_METERS = 8;
const APPROXIMATE_ACCURACY_METERS = 2000;

function convertAccessMode(accessMode) {
  return {
    permission: ['undetermined', 'denied'].includes(accessMode) ? accessMode : 'granted',
    canAskAgain: accessMode !== 'denied',
    isApproximate: accessMode === 'approximate',
    areServicesEnabled: accessMode !== 'off',
  };
}

/**
 * `accessMode` is 'undetermined', 'granted', 'denied', 'approximate' or 'off'. A request in the
 * first mode is granted. `position` is `{ lat, lon }`, or null for no signal;
 * its `accuracyMeters` and `timestamp`, if any, replace those of a good, fresh fix.
 */
export function createFakeLocation(clock, initialState) {
  const store = createStore(() => ({
    accessMode: 'undetermined',
    position: null,
    ...initialState,
  }));
  const fixListeners = new Set();
  const headingListeners = new Set();

  function emitFix() {
    const { accessMode, position } = store.getState();
    if (position && ['granted', 'approximate'].includes(accessMode)) {
      const accuracyMeters =
        accessMode === 'granted' ? ACCURACY_METERS : APPROXIMATE_ACCURACY_METERS;
      const fix = { accuracyMeters, timestamp: clock.getTime(), ...position };
      fixListeners.forEach((listener) => listener(fix));
    }
  }

  async function getAccess() {
    return convertAccessMode(store.getState().accessMode);
  }

  return {
    store,
    getAccess,

    requestAccess() {
      if (store.getState().accessMode === 'undetermined') {
        store.setState({ accessMode: 'granted' });
      }
      return getAccess();
    },

    watchPosition(onFix) {
      fixListeners.add(onFix);
      queueMicrotask(emitFix);
      return () => fixListeners.delete(onFix);
    },

    watchHeading(onHeading) {
      headingListeners.add(onHeading);
      return () => headingListeners.delete(onHeading);
    },

    emitFix,
    emitHeading: (degrees) => headingListeners.forEach((listener) => listener(degrees)),
    getWatchCount: () => fixListeners.size,
    setAccessMode: (accessMode) => store.setState({ accessMode }),

    setPosition(position) {
      store.setState({ position });
      emitFix();
    },
  };
}
