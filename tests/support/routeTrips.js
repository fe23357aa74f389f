import { offsetPosition } from '../../dev/trip/tripPositions.js';
import { updateQueue } from '../../src/routeTracking/utils/narrationQueue.js';
import { createTrackedRoute } from '../../src/routeTracking/utils/trackedRoute.js';
import { createTracker, updateTracker } from '../../src/routeTracking/utils/tracker.js';
import { readShippedContent } from './shippedContent.js';

const FIXTURE_ORIGIN = { lat: 54, lon: 19.5 };
const FIX_INTERVAL_MS = 1000;

const content = readShippedContent();

export function getShippedRoute(id) {
  const record = [...content.trails, ...content.cruises].find((route) => route.id === id);
  return createTrackedRoute(record, content.pois);
}

/** Returns the position that lies the given meters from the origin of the fixture routes. */
export function createPosition(eastMeters, northMeters = 0) {
  return offsetPosition(FIXTURE_ORIGIN, { eastMeters, northMeters });
}

/** `vertices` are [east, north] in meters. The default is a surveyed walk without places. */
export function createFixtureRoute(vertices, fields) {
  const geometry = vertices.map((vertex) => Object.values(createPosition(...vertex)));
  const defaults = { type: 'land', activity: 'walk', waypoints: [], route_narrations: [] };
  return createTrackedRoute({ ...defaults, geometry, ...fields }, content.pois);
}

/**
 * Drives the tracker and the narration queue with one fix a second. A narration occupies the
 * player for `narrationSeconds`. `history` has the tracker's state after each fix.
 */
export function createTrip(route, { narrationSeconds = 0 } = {}) {
  let timestamp = 0;
  let playerIdleTime = 0;
  const trip = { tracker: createTracker(), queuedIds: [], startedIds: [], history: [] };

  function applyFix(position) {
    timestamp += FIX_INTERVAL_MS;
    const fix = { accuracyMeters: 8, timestamp, ...position };
    trip.tracker = updateTracker(route, trip.tracker, fix);
    trip.history.push(trip.tracker);
    if (trip.tracker.progress && !trip.tracker.isFar) {
      trip.queuedIds = updateQueue(route, trip.tracker.progress, fix, trip);
    }
    const isFinished = trip.tracker.progress?.isFinished;
    while (trip.queuedIds.length > 0 && (timestamp >= playerIdleTime || isFinished)) {
      trip.startedIds.push(trip.queuedIds.shift());
      playerIdleTime = timestamp + narrationSeconds * 1000;
    }
  }

  return Object.assign(trip, {
    travel(positions) {
      positions.forEach(applyFix);
      return trip;
    },
    skipMinutes(minutes) {
      timestamp += minutes * 60_000;
      return trip;
    },
  });
}
