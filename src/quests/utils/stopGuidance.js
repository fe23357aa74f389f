import { bearing } from '@turf/bearing';
import { calculateDistanceMeters } from '../../shared/utils/geo.js';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
const APPROXIMATE_STEP_METERS = 500;

/** `fix` is a usable fix, or null. */
export function isWithinStop(fix, stop) {
  return fix !== null && calculateDistanceMeters(fix, stop) <= stop.radius_m;
}

/**
 * Returns `{ isNear, distanceMeters, bearingDegrees }` from `fix` to `stop`. The distance to a stop
 * with an approximate position is rounded to 500 m, and the stop is near when that gives 0.
 */
export function calculateGuidance(fix, stop) {
  const exactMeters = calculateDistanceMeters(fix, stop);
  const distanceMeters = stop.is_approximate
    ? Math.round(exactMeters / APPROXIMATE_STEP_METERS) * APPROXIMATE_STEP_METERS
    : exactMeters;
  return {
    isNear: distanceMeters <= stop.radius_m,
    distanceMeters,
    bearingDegrees: (bearing([fix.lon, fix.lat], [stop.lon, stop.lat]) + 360) % 360,
  };
}

/** Returns 'n', 'ne', … for a bearing from 0 to 360. */
export function getCompassPoint(bearingDegrees) {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}

/** `status` comes from `getLocationStatus`. In any other status, arrival is manual only. */
export function canConfirmByLocation(status) {
  return status === 'ready' || status === 'searching';
}
