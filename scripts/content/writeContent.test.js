import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import polyline from '@mapbox/polyline';
import { ContentError } from './ContentError.js';
import { createFeature, formatFeatures, writeFixture } from './contentFixture.js';
import { buildContent } from './writeContent.js';

async function buildFixture(files) {
  const contentDirectory = writeFixture(files);
  const outputDirectory = path.join(contentDirectory, 'dist');
  await buildContent({ contentDirectory, outputDirectory });
  return (file) => readFileSync(path.join(outputDirectory, file), 'utf8');
}

test('writes the meta record as version.json', async () => {
  const readOutput = await buildFixture();
  assert.deepEqual(JSON.parse(readOutput('version.json')), {
    schema_version: 1,
    version: 3,
    published_at: '2026-05-01T00:00:00Z',
    media_pack_bytes: 0,
  });
});

test('bundles a byte copy of content.json', async () => {
  const readOutput = await buildFixture();
  assert.equal(readOutput('app/content.data'), readOutput('content.json'));
});

test('gives a place the artwork of its category', async () => {
  const readOutput = await buildFixture();
  assert.equal(JSON.parse(readOutput('content.json')).pois[0].artwork, 'canal');
});

test('encodes overview lines in [lat, lon] order', async () => {
  const coordinates = [
    [19.6, 53.8],
    [19.7, 53.9],
  ];
  const readOutput = await buildFixture({
    'geometry/railways.geojson': formatFeatures(createFeature('LineString', {}, coordinates)),
  });
  const [railway] = JSON.parse(readOutput('app/overview.json')).railways;
  assert.deepEqual(polyline.decode(railway)[0], [53.8, 19.6]);
});

test('writes nothing when the content is invalid', async () => {
  const contentDirectory = writeFixture({ 'meta.yaml': null });
  const outputDirectory = path.join(contentDirectory, 'dist');
  await assert.rejects(buildContent({ contentDirectory, outputDirectory }), ContentError);
  assert.equal(existsSync(outputDirectory), false);
});
