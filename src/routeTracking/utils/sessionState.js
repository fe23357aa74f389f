import { findCue, updateQueue } from './narrationQueue.js';
import { createTracker, updateTracker } from './tracker.js';

/**
 * `routeKey` is `{ routeType, routeId }`, and `route` is null until it has loaded. `fix` is the
 * one that `tracker` last used, and is null while a running session has no usable fix.
 * `startedIds`, `queuedIds` and `currentCueId` name cues.
 */
export const IDLE_STATE = {
  routeKey: null,
  route: null,
  loadError: null,
  lineChecksum: null,
  tracker: createTracker(),
  fix: null,
  startedIds: [],
  queuedIds: [],
  currentCueId: null,
  isNarrationEnabled: true,
};

export function isFinished({ tracker }) {
  return Boolean(tracker.progress?.isFinished);
}

export function isTracking(state) {
  return state.route !== null && !isFinished(state);
}

export function hasRouteKey({ routeKey }, { routeType, routeId }) {
  return routeKey?.routeType === routeType && routeKey.routeId === routeId;
}

/** Returns the progress while a usable fix confirms it, and null otherwise. */
export function getLiveProgress({ tracker, fix }) {
  return fix && !tracker.isFar ? tracker.progress : null;
}

/** Progress is measured along one line, so it is dropped if a content update changed that line. */
export function applyRoute(state, route) {
  const lineChecksum = route.record.geometry.reduce(
    (sum, [lat, lon], index) => sum + (index + 1) * (lat + 2 * lon),
    0,
  );
  const isTrackerValid = lineChecksum === state.lineChecksum || isFinished(state);
  return {
    route,
    loadError: null,
    lineChecksum,
    tracker: isTrackerValid ? state.tracker : createTracker(),
    queuedIds: [],
    currentCueId: findCue(route, state.currentCueId) ? state.currentCueId : null,
  };
}

export function applyFix(state, fix) {
  const tracker = updateTracker(state.route, state.tracker, fix);
  const canQueue = state.isNarrationEnabled && !tracker.isFar;
  // `originKm` changes only when the tracker starts a new trip, whose cues then play again.
  const previousProgress = state.tracker.progress;
  const isNewTrip =
    previousProgress !== null && previousProgress.originKm !== tracker.progress.originKm;
  const startedIds = isNewTrip ? [] : state.startedIds;
  const queuedIds = canQueue
    ? updateQueue(state.route, tracker.progress, fix, { ...state, startedIds })
    : [];
  return { tracker, fix, startedIds, queuedIds };
}
