import { findRouteWithPois } from '../../content/contentRepository.js';
import { createTrackedRoute, hasGeometry } from '../utils/trackedRoute.js';

/** Resolves with null if the installed content lacks the route, or has no line for it. */
export async function findTrackedRoute(database, { routeType, routeId }) {
  const { record, pois } = await findRouteWithPois(database, routeType, routeId);
  return record && hasGeometry(record) ? createTrackedRoute(record, pois) : null;
}
