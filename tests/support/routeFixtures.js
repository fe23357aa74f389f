import { offsetPosition } from '../../dev/simulation/routePositions.js';
import { createTrackedRoute } from '../../src/routeTracking/utils/trackedRoute.js';
import { readShippedContent } from './shippedContent.js';

const FIXTURE_ORIGIN = { lat: 54, lon: 19.5 };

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
  const geometry = vertices
    .map(([eastMeters, northMeters]) => createPosition(eastMeters, northMeters))
    .map(({ lat, lon }) => [lat, lon]);
  const defaults = { type: 'land', activity: 'walk', waypoints: [], route_narrations: [] };
  return createTrackedRoute({ ...defaults, geometry, ...fields }, content.pois);
}
