import { updateQueue } from '../../src/routeTracking/utils/narrationQueue.js';
import { createTracker, updateTracker } from '../../src/routeTracking/utils/tracker.js';

const FIX_INTERVAL_MS = 1000;

/**
 * Drives the tracker and the narration queue with one fix a second. A narration occupies the
 * player for `narrationSeconds`. `history` has the tracker's state after each fix.
 */
export function createTrackerSimulation(route, { narrationSeconds = 0 } = {}) {
  let timestamp = 0;
  let playerIdleTime = 0;

  const simulation = {
    tracker: createTracker(),
    queuedIds: [],
    startedIds: [],
    history: [],
    travel(positions) {
      positions.forEach(applyPosition);
      return simulation;
    },
    skipMinutes(minutes) {
      timestamp += minutes * 60_000;
      return simulation;
    },
  };

  function applyPosition(position) {
    timestamp += FIX_INTERVAL_MS;
    const fix = { accuracyMeters: 8, timestamp, ...position };
    simulation.tracker = updateTracker(route, simulation.tracker, fix);
    simulation.history.push(simulation.tracker);
    const { progress, isFar } = simulation.tracker;
    if (progress && !isFar) {
      simulation.queuedIds = updateQueue(route, progress, fix, simulation);
    }
    while (
      simulation.queuedIds.length > 0 &&
      (timestamp >= playerIdleTime || progress?.isFinished)
    ) {
      simulation.startedIds.push(simulation.queuedIds.shift());
      playerIdleTime = timestamp + narrationSeconds * 1000;
    }
  }

  return simulation;
}
