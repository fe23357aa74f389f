import { test } from 'node:test';
import { createFeature, createLine, expectIssue, formatFeatures } from './contentFixture.js';

const COORDINATES_FIELD = 'features > item 1 > geometry > coordinates';

function createVillageFiles(coordinates) {
  const village = createFeature('Point', { name: 'Tarda' }, coordinates);
  return { 'geometry/villages.geojson': formatFeatures(village) };
}

test('reports a position in [lat, lon] order', () => {
  expectIssue(createVillageFiles([53.8, 19.6]), COORDINATES_FIELD, /swapped/);
});

test('reports a position in the metres of the Polish national grid', () => {
  expectIssue(createVillageFiles([539_500, 659_700]), COORDINATES_FIELD, /WGS 84/);
});

test('reports a lift whose id is not a place', () => {
  const lift = createFeature('LineString', { id: 'plnae', rise_m: 20 }, createLine([4], [5]));
  const files = { 'geometry/lifts.geojson': formatFeatures(lift) };
  expectIssue(files, 'features > item 1 > properties > id', /Did you mean "plane"/);
});
