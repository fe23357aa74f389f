import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileContent } from '../../content/compileContent.js';
import { CONTENT_DIRECTORY } from '../../paths.js';
import { drawPoiMap } from './drawPoiMap.js';
import { createMapData } from './mapData.js';
import { selectView } from './mapView.js';

const { content, overview, mediaSources } = compileContent({ contentDirectory: CONTENT_DIRECTORY });
const mapData = createMapData({ content, overview, mediaSources });
const exactPoi = content.pois.find((poi) => !poi.is_approximate);
const approximatePoi = content.pois.find((poi) => poi.is_approximate);
const DASHED_CIRCLE = /<circle[^>]*stroke-dasharray/;

test('the map of every place has at least three landmarks', () => {
  const emptyMapPois = content.pois.filter((poi) => {
    const { labels, neighborPins } = selectView(poi, mapData);
    return labels.length + neighborPins.length < 3;
  });
  assert.deepEqual(emptyMapPois, []);
});

test('an approximate position has a dashed circle', () => {
  assert.match(drawPoiMap(approximatePoi, mapData), DASHED_CIRCLE);
});

test('an exact position has no dashed circle', () => {
  assert.doesNotMatch(drawPoiMap(exactPoi, mapData), DASHED_CIRCLE);
});

test('the map credits OpenStreetMap', () => {
  assert.match(drawPoiMap(exactPoi, mapData), /© OpenStreetMap contributors/);
});
