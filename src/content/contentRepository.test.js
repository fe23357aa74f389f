import fc from 'fast-check';
import { createFakeSqlite } from '../../dev/fakes/sqlite.js';
import { readShippedContent } from '../../tests/support/shippedContent.js';
import { createDatabase } from '../shared/database/database.js';
import { calculateDistanceMeters } from '../shared/utils/geo.js';
import {
  findRecord,
  listNearbyPois,
  listRoutesThroughPoi,
  readCatalog,
} from './contentRepository.js';
import { importContent } from './importContent.js';

const content = readShippedContent();
let database;

beforeAll(async () => {
  const sqlite = await createFakeSqlite();
  database = createDatabase(await sqlite.openDatabase('content.db'));
  await importContent(database, content);
});

test('an id with SQL in it finds nothing', async () => {
  expect(await findRecord(database, 'pois', "x' OR '1' = '1")).toBeNull();
});

test('the trails through a poi are those that list it', async () => {
  const expectedIds = content.trails
    .filter((trail) => trail.object_ids.includes('buczyniec-plane'))
    .map((trail) => trail.id);

  const { trails } = await listRoutesThroughPoi(database, 'buczyniec-plane');

  expect(trails.map((trail) => trail.id)).toEqual(expectedIds);
});

test('the first nearby poi is the nearest other poi', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...content.pois), async (poi) => {
      const distances = content.pois
        .filter((otherPoi) => otherPoi !== poi)
        .map((otherPoi) => calculateDistanceMeters(poi, otherPoi));
      fc.pre(Math.min(...distances) < 10_000);

      const [nearestPoi] = await listNearbyPois(database, poi, 5);

      expect(calculateDistanceMeters(poi, nearestPoi)).toBeCloseTo(Math.min(...distances), -1);
    }),
  );
});

test('the catalog gives each cruise the locality of its first port', async () => {
  const expectedLocalities = content.cruises.map(
    (cruise) => content.pois.find(({ id }) => id === cruise.port_object_ids[0]).locality,
  );

  const { cruises } = await readCatalog(database);

  expect(cruises.map((cruise) => cruise.port_locality)).toEqual(expectedLocalities);
});
