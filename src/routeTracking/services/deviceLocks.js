import { isTracking } from '../utils/sessionState.js';

const KEEP_AWAKE_TAG = 'routeTracking';

/** Returns `setHeld(isHeld)`, which calls `acquire` or the function that it returned. */
function createLock(acquire) {
  let isHeld = false;
  let release = null;
  return function setHeld(shouldHold) {
    if (shouldHold === isHeld) {
      return;
    }
    isHeld = shouldHold;
    if (shouldHold) {
      release = acquire();
    } else {
      release();
    }
  };
}

/**
 * Returns a function that holds what a session state needs under any screen: the position watch
 * while tracking, and the display while on the route, since a locked phone gets no position.
 */
export function createDeviceLocks({ location, services: { keepAwake } }) {
  const setWatchHeld = createLock(location.acquireWatch);
  const setDisplayHeld = createLock(() => {
    keepAwake.activate(KEEP_AWAKE_TAG);
    return () => keepAwake.deactivate(KEEP_AWAKE_TAG);
  });
  return function updateDeviceLocks(state) {
    const { samples, isFar } = state.tracker;
    setDisplayHeld(isTracking(state) && samples.length > 0 && !isFar);
    setWatchHeld(isTracking(state));
  };
}
