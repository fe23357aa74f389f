import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { writeAppArtwork } from './artwork.js';
import { createContent, createContentDirectory } from './testSupport.js';

test('the artwork module requires each named scene', async (t) => {
  const outputDirectory = createContentDirectory(t);
  await writeAppArtwork({ content: createContent(), outputDirectory });
  const source = readFileSync(path.join(outputDirectory, 'app/artwork.js'), 'utf8');
  assert.deepEqual(source.match(/[a-z]+\.webp/g), ['canal.webp', 'lock.webp', 'village.webp']);
});

test('a scene that no record names is removed', async (t) => {
  const outputDirectory = createContentDirectory(t, { 'app/artwork/golf.webp': '' });
  await writeAppArtwork({ content: createContent(), outputDirectory });
  assert.deepEqual(readdirSync(path.join(outputDirectory, 'app/artwork')), [
    'canal.webp',
    'lock.webp',
    'village.webp',
  ]);
});
