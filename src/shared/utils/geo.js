import { distance } from '@turf/distance';

/** The area that the guide covers, and the bounds of the offline tile pack. */
export const REGION_BOUNDS = { south: 53.5, north: 54.3, west: 19.2, east: 20.25 };

/** Returns the haversine distance between two `{ lat, lon }` positions. */
export function calculateDistanceMeters(from, to) {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns decimal degrees with a point in every language, the form that maps apps accept. */
export function formatCoordinates({ lat, lon }) {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
