import { pick } from 'es-toolkit/object/pick';
import { createStore } from 'zustand/vanilla';
import { showToast } from '../../shared/components/ToastHost.js';
import { subscribeToForeground } from '../../shared/device/subscribeToForeground.js';
import { subscribeToChange } from '../../shared/utils/subscribeToChange.js';
import {
  applyFix,
  applyRoute,
  hasRouteKey,
  IDLE_STATE,
  isFinished,
  isTracking,
} from '../utils/sessionState.js';
import { createTracker } from '../utils/tracker.js';
import { createDeviceLocks } from './deviceLocks.js';
import { createNarrationScheduler } from './narrationScheduler.js';
import { findTrackedRoute } from './routeRepository.js';
import { createSessionStorage } from './sessionStorage.js';

const STORED_FIELDS = [
  'routeKey',
  'lineChecksum',
  'startedIds',
  'currentCueId',
  'isNarrationEnabled',
];

function playHaptics(haptics, state, previousState) {
  if (state.tracker.trailStatus === 'off' && previousState.tracker.trailStatus !== 'off') {
    haptics.playWarning();
  } else if (isFinished(state)) {
    haptics.playSuccess();
  }
}

/** Owns the one tracked route. `IDLE_STATE` describes `store`. */
export function createRouteTrackingController(runtime) {
  const { services, content, device, location, i18n } = runtime;
  const store = createStore(() => IDLE_STATE);
  const storage = createSessionStorage(services);
  const scheduler = createNarrationScheduler(runtime, store);
  const updateDeviceLocks = createDeviceLocks(runtime);
  let restorePromise = null;
  let unsubscribeFunctions = [];

  function handleFixChange() {
    const { fix } = location.store.getState();
    const state = store.getState();
    if (fix && isTracking(state)) {
      store.setState(applyFix(state, fix));
      playHaptics(services.haptics, store.getState(), state);
    } else if (state.fix && isTracking(state)) {
      store.setState({ fix: null });
    }
    scheduler.playNext();
  }

  function handleStateChange(state) {
    updateDeviceLocks(state);
    if (state.route) {
      storage.saveSession({ ...pick(state, STORED_FIELDS), progress: state.tracker.progress });
    }
  }

  function resetState(fields) {
    const { currentCueId } = store.getState();
    store.setState({ ...IDLE_STATE, ...fields });
    scheduler.stopCue(currentCueId);
  }

  async function loadRoute() {
    const { routeKey } = store.getState();
    const isCurrent = () => store.getState().routeKey === routeKey;
    try {
      const route = routeKey && (await findTrackedRoute(content, routeKey));
      if (route && isCurrent()) {
        store.setState(applyRoute(store.getState(), route));
        handleFixChange();
      } else if (routeKey && isCurrent()) {
        resetState();
        showToast({ message: i18n.t('routeTracking:routeRemoved'), tone: 'warning' });
        await storage.removeSession();
      }
    } catch (loadError) {
      if (isCurrent()) store.setState({ loadError });
    }
  }

  async function restoreSession() {
    const session = await storage.loadSession();
    if (session) {
      resetState({ ...pick(session, STORED_FIELDS), tracker: createTracker(session.progress) });
      await loadRoute();
    }
  }

  /** Starts `{ routeType, routeId }` from the beginning, replacing any other session. */
  function startSession({ routeType, routeId }) {
    resetState({ routeKey: { routeType, routeId } });
    return loadRoute();
  }

  return {
    store,
    loadRoute,
    startSession,

    /** Starts `routeKey`, unless it is the current session or another route is being tracked. */
    async openSession(routeKey) {
      await (restorePromise ??= restoreSession());
      if (!hasRouteKey(store.getState(), routeKey) && !isTracking(store.getState())) {
        await startSession(routeKey);
      }
    },

    /** Ends the session, and removes what it stored. */
    async discardSession() {
      await restorePromise;
      resetState();
      await storage.removeSession();
    },

    setNarrationEnabled: (isNarrationEnabled) =>
      store.setState({ isNarrationEnabled, queuedIds: [] }),

    start() {
      unsubscribeFunctions = [
        store.subscribe(handleStateChange),
        scheduler.subscribe(),
        subscribeToChange(location.store, (state) => state.fix, handleFixChange),
        // A cue that was queued before the phone locked counts as missed, unless it is still due.
        subscribeToForeground(device, () => store.setState({ queuedIds: [] })),
        subscribeToChange(content.store, (state) => state.catalog, loadRoute),
      ];
      handleStateChange(store.getState());
      return (restorePromise ??= restoreSession());
    },

    stop() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      updateDeviceLocks(IDLE_STATE);
    },
  };
}
