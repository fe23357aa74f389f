import { indexById } from '../shared/utils/indexBy.js';

const NEARBY_RANGE_DEGREES = 0.1;

// One JSON array crosses the native bridge much faster than one object per row.
function selectAsArray(rowsSql) {
  return `(SELECT json_group_array(json(summary)) FROM (${rowsSql}))`;
}

function selectAllAsArray(collectionName) {
  return selectAsArray(`SELECT summary FROM ${collectionName} ORDER BY rowid`);
}

function selectLinkedAsArray(collectionName) {
  return selectAsArray(
    `SELECT summary FROM ${collectionName} WHERE id IN (
       SELECT record_id FROM poi_links WHERE collection = '${collectionName}' AND poi_id = ?1
     ) ORDER BY rowid`,
  );
}

const CRUISES_WITH_PORT_SQL = `
  SELECT json_set(cruises.summary, '$.port_locality', port.summary ->> 'locality') AS summary
  FROM cruises JOIN pois AS port ON port.id = cruises.summary ->> '$.port_object_ids[0]'
  ORDER BY cruises.rowid`;

/** Runs a statement whose one row has a JSON value, or NULL, in each column. */
async function queryJson(database, sql, parameters) {
  const [row] = await database.query(sql, parameters);
  return Object.fromEntries(Object.entries(row).map(([name, text]) => [name, JSON.parse(text)]));
}

/**
 * Reads the small collections that a launch needs, which stay in memory. A cruise is its summary
 * plus `port_locality`, the locality of its first port.
 */
export function readCatalog(database) {
  return queryJson(
    database,
    `SELECT (SELECT record FROM meta) AS meta,
            ${selectAllAsArray('categories')} AS categories,
            ${selectAllAsArray('municipalities')} AS municipalities,
            ${selectAsArray(CRUISES_WITH_PORT_SQL)} AS cruises`,
  );
}

/** `collectionName` is a name in `CONTENT_COLLECTIONS`, never user input. */
export async function listSummaries(database, collectionName) {
  const { summaries } = await queryJson(
    database,
    `SELECT ${selectAllAsArray(collectionName)} AS summaries`,
  );
  return summaries;
}

/** Resolves with the full record, or null if the installed content has no such id. */
export async function findRecord(database, collectionName, id) {
  const { record } = await queryJson(
    database,
    `SELECT (SELECT record FROM ${collectionName}_records WHERE id = ?) AS record`,
    [id],
  );
  return record;
}

function queryRoute(database, collectionName, id, poiRowsSql) {
  return queryJson(
    database,
    `SELECT (SELECT record FROM ${collectionName}_records WHERE id = ?1) AS record, ${selectAsArray(
      `${poiRowsSql} WHERE id IN (
         SELECT poi_id FROM poi_links WHERE collection = ?2 AND record_id = ?1
       )`,
    )} AS pois`,
    [id, collectionName],
  );
}

/** Resolves with a trail or cruise and `poisById`, the summaries of its pois; or with null. */
export async function findRoute(database, collectionName, id) {
  const { record, pois } = await queryRoute(
    database,
    collectionName,
    id,
    'SELECT summary FROM pois',
  );
  return record && { ...record, poisById: indexById(pois) };
}

/** Resolves with `{ record, pois }`: a trail or cruise, or null, and its pois' full records. */
export function findRouteWithPois(database, collectionName, id) {
  return queryRoute(database, collectionName, id, 'SELECT record AS summary FROM pois_records');
}

/** Resolves with a Map from id to summary; ids that no longer exist are absent. */
export async function findPoiSummaries(database, ids) {
  const { pois } = await queryJson(
    database,
    `SELECT ${selectAsArray('SELECT summary FROM pois WHERE id IN (SELECT value FROM json_each(?))')} AS pois`,
    [JSON.stringify(ids)],
  );
  return indexById(pois);
}

/** Resolves with the summaries of the `{ trails, cruises }` that pass a poi. */
export function listRoutesThroughPoi(database, poiId) {
  return queryJson(
    database,
    `SELECT ${selectLinkedAsArray('trails')} AS trails, ${selectLinkedAsArray('cruises')} AS cruises`,
    [poiId],
  );
}

/** Resolves with up to `limit` other pois within about 11 km, nearest first. */
export async function listNearbyPois(database, { id, lat, lon }, limit) {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const { pois } = await queryJson(
    database,
    `SELECT ${selectAsArray(
      `SELECT summary FROM (
         SELECT id, summary, (summary ->> 'lat') - ?1 AS dy, ((summary ->> 'lon') - ?2) * ?3 AS dx
         FROM pois WHERE summary ->> 'lat' BETWEEN ?1 - ?4 AND ?1 + ?4
       ) WHERE id <> ?5 AND dx * dx + dy * dy <= ?4 * ?4
       ORDER BY dx * dx + dy * dy LIMIT ?6`,
    )} AS pois`,
    [lat, lon, longitudeScale, NEARBY_RANGE_DEGREES, id, limit],
  );
  return pois;
}
