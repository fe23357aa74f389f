import { distance } from '@turf/distance';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];
const APPROXIMATE_STEP_METERS = 500;

/** The area that the guide covers, and the bounds of the offline tile pack. */
export const REGION_BOUNDS = { south: 53.5, north: 54.3, west: 19.2, east: 20.25 };

/** Returns the haversine distance between two `{ lat, lon }` positions. */
export function calculateDistanceMeters(from, to) {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Rounds the distance to a position that is known only to the street or village. */
export function roundApproximateMeters(meters) {
  return Math.round(meters / APPROXIMATE_STEP_METERS) * APPROXIMATE_STEP_METERS;
}

/** Returns 'n', 'ne', … for a bearing from 0 to 360. */
export function getCompassPoint(bearingDegrees) {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}

/** Returns decimal degrees with a point in every language, the form that maps apps accept. */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
