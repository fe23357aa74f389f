import { bearing } from '@turf/bearing';
import { calculateDistanceMeters, roundApproximateMeters } from '../../shared/utils/geo.js';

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
  const distanceMeters = stop.is_approximate ? roundApproximateMeters(exactMeters) : exactMeters;
  return {
    isNear: distanceMeters <= stop.radius_m,
    distanceMeters,
    bearingDegrees: (bearing([fix.lon, fix.lat], [stop.lon, stop.lat]) + 360) % 360,
  };
}

/** `status` comes from `getLocationStatus`. In any other status, arrival is manual only. */
export function canConfirmByLocation(status) {
  return status === 'ready' || status === 'searching';
}
