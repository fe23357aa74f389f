import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ContentError } from '../content/ContentError.js';
import { addMediaKeys } from './mediaKeys.js';
import { createContent, createContentDirectory, createPoi } from './testSupport.js';

function addKeys(t, { files, ...records }) {
  const contentDirectory = createContentDirectory(t, files);
  return addMediaKeys(createContent(records), { contentDirectory });
}

test('a place without its own scene shows its shared scene, then its map', (t) => {
  const [poi] = addKeys(t, {}).pois;
  assert.deepEqual(poi.photo_keys, ['illustrations/village.webp', 'maps/mill.webp']);
});

test('a plane shows its own scene, the diagram and its map', (t) => {
  const [poi] = addKeys(t, { pois: [createPoi({ id: 'katy-plane' })] }).pois;
  assert.deepEqual(poi.photo_keys, [
    'illustrations/katy-plane.webp',
    'diagrams/inclined-plane.webp',
    'maps/katy-plane.webp',
  ]);
});

test('a route narration has audio in both languages', (t) => {
  const { trails } = addKeys(t, { narrations: [{ id: 'reeds' }] });
  assert.deepEqual(trails[0].route_narrations, [
    { id: 'reeds', audio_pl: 'narrations/pl/reeds.mp3', audio_en: 'narrations/en/reeds.mp3' },
  ]);
});

test('photographs replace the scene, in numeric order', (t) => {
  const files = Object.fromEntries(
    ['mill_10', 'mill', 'mill_2'].flatMap((name) => [
      [`photos/${name}.jpg`, ''],
      [`photos/${name}.txt`, 'Anna'],
    ]),
  );
  assert.deepEqual(addKeys(t, { files }).pois[0].photo_keys, [
    'photos/mill.webp',
    'photos/mill_2.webp',
    'photos/mill_10.webp',
    'maps/mill.webp',
  ]);
});

test('a photograph and its credit are found in any letter case', (t) => {
  const files = { 'photos/mill.JPG': '', 'photos/Mill.TXT': 'Anna, CC BY 4.0\r\n' };
  assert.deepEqual(addKeys(t, { files }).pois[0].media_credits, {
    'photos/mill.webp': 'Anna, CC BY 4.0',
  });
});

test('a recording replaces the narration of its language only', (t) => {
  const files = { 'recordings/pl/mill.M4A': '', 'recordings/pl/mill.txt': 'Jan' };
  const [poi] = addKeys(t, { files }).pois;
  assert.deepEqual(
    [poi.audio_pl, poi.audio_en],
    ['recordings/pl/mill.m4a', 'narrations/en/mill.mp3'],
  );
});

const ERROR_CASES = {
  'a missing credit': [{ 'photos/mill.jpg': '' }, /mill\.jpg: missing credit/],
  'a blank credit': [
    { 'photos/mill.jpg': '', 'photos/mill.txt': ' ' },
    /mill\.jpg: missing credit/,
  ],
  'an unknown place id': [
    { 'photos/mil.jpg': '', 'photos/mil.txt': 'Anna' },
    /mil\.jpg: unknown place id "mil"/,
  ],
  'an unknown recording id': [
    { 'recordings/en/mil.mp3': '', 'recordings/en/mil.txt': 'Jan' },
    /mil\.mp3: unknown place or story id/,
  ],
  'an unsupported type': [{ 'photos/mill.heic': '' }, /mill\.heic: unsupported type/],
  'a recording without a language': [
    { 'recordings/mill.mp3': '' },
    /mill\.mp3: expected .* pl or en/,
  ],
  'two photographs with one name': [
    { 'photos/mill.jpg': '', 'photos/mill.png': '', 'photos/mill.txt': 'Anna' },
    /mill\.png: same base name/,
  ],
};

for (const [name, [files, expectedMessage]] of Object.entries(ERROR_CASES)) {
  test(`${name} is an error that names the file`, (t) => {
    assert.throws(() => addKeys(t, { files }), expectedMessage);
  });
}

test('a supplied file reports a ContentError, which the build prints without a stack', (t) => {
  assert.throws(() => addKeys(t, { files: { 'photos/mill.jpg': '' } }), ContentError);
});
