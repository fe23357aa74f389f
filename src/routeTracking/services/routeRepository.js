import { findRecord } from '../../content/contentRepository.js';
import { createTrackedRoute, hasGeometry } from '../utils/trackedRoute.js';

async function listPois(database, ids) {
  const rows = await database.query(
    'SELECT record FROM pois WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map((row) => JSON.parse(row.record));
}

/** Resolves with null if the installed content lacks the route, or has no line for it. */
export async function findTrackedRoute(database, { routeType, routeId }) {
  const record = await findRecord(database, routeType, routeId);
  if (!record || !hasGeometry(record)) {
    return null;
  }
  const poiIds = record.waypoints.map((waypoint) => waypoint.object_id);
  return createTrackedRoute(record, await listPois(database, poiIds));
}
