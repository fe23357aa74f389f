import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory } from '../content/contentFixture.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { writeAppArtwork } from './artwork.js';

const content = {
  categories: [{ artwork: 'lock' }],
  pois: [{ artwork: 'village' }],
  trails: [{ artwork: 'canal' }],
  cruises: [],
  quests: [],
};

test('the artwork module requires each named scene', async () => {
  const outputDirectory = createTemporaryDirectory();
  await writeAppArtwork({ content, outputDirectory });
  const source = readFileSync(path.join(outputDirectory, 'app/artwork.js'), 'utf8');
  assert.deepEqual(source.match(/[a-z]+\.webp/g), ['canal.webp', 'lock.webp', 'village.webp']);
});

test('a scene that no record names is removed', async () => {
  const outputDirectory = createTemporaryDirectory();
  await writeFileAtomically(path.join(outputDirectory, 'app/artwork/golf.webp'), '');
  await writeAppArtwork({ content, outputDirectory });
  assert.deepEqual(readdirSync(path.join(outputDirectory, 'app/artwork')), [
    'canal.webp',
    'lock.webp',
    'village.webp',
  ]);
});
