import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileFixture, createNarration, createPoi, createTrail } from './contentFixture.js';

function compilePoi(id, { fields, files } = {}) {
  const { pois } = compileFixture({ [`pois/${id}.yaml`]: createPoi(fields), ...files }).content;
  return pois.find((poi) => poi.id === id);
}

function compileNarration(files) {
  const { trails } = compileFixture({
    'trails/canal.yaml': createTrail(),
    'narrations/reeds.yaml': createNarration(),
    ...files,
  }).content;
  return trails[0].route_narrations[0];
}

test('a place without its own scene shows its artwork, then its map', () => {
  const poi = compilePoi('mill', { fields: { artwork: 'village' } });
  assert.deepEqual(poi.photo_keys, ['illustrations/village.webp', 'maps/mill.webp']);
});

test('a plane shows its own scene, its diagram and its map', () => {
  const poi = compilePoi('katy-plane', { fields: { diagram: 'inclined-plane' } });
  assert.deepEqual(poi.photo_keys, [
    'illustrations/katy-plane.webp',
    'diagrams/inclined-plane.webp',
    'maps/katy-plane.webp',
  ]);
});

test('the id of a place selects no diagram', () => {
  assert.deepEqual(compilePoi('cafe-by-the-lock').photo_keys, [
    'illustrations/canal.webp',
    'maps/cafe-by-the-lock.webp',
  ]);
});

test('photographs replace the scene, in numeric order', () => {
  const files = Object.fromEntries(
    ['mill_10', 'mill', 'mill_2'].flatMap((name) => [
      [`photos/${name}.jpg`, ''],
      [`photos/${name}.txt`, 'Anna'],
    ]),
  );
  assert.deepEqual(compilePoi('mill', { files }).photo_keys, [
    'photos/mill.webp',
    'photos/mill_2.webp',
    'photos/mill_10.webp',
    'maps/mill.webp',
  ]);
});

test('a recording replaces the narration of its language only', () => {
  const files = { 'recordings/pl/mill.M4A': '', 'recordings/pl/mill.txt': 'Jan' };
  const poi = compilePoi('mill', { files });
  assert.deepEqual(
    [poi.audio_pl, poi.audio_en],
    ['recordings/pl/mill.m4a', 'narrations/en/mill.mp3'],
  );
});

test('a route narration has audio in both languages', () => {
  const narration = compileNarration();
  assert.deepEqual(
    [narration.audio_pl, narration.audio_en],
    ['narrations/pl/reeds.mp3', 'narrations/en/reeds.mp3'],
  );
});

test('a recording replaces the audio of a route narration', () => {
  const files = { 'recordings/en/reeds.mp3': '', 'recordings/en/reeds.txt': 'Jan' };
  assert.equal(compileNarration(files).audio_en, 'recordings/en/reeds.mp3');
});
