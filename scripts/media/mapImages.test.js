import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { createTemporaryDirectory } from '../content/contentFixture.js';
import { writeMapImages } from './mapImages.js';

const categories = [{ icon: 'cog' }, { icon: 'cog' }];
const labels = [{ kind: 'lake', name: 'Drużno' }];

async function writeImages() {
  const outputDirectory = createTemporaryDirectory();
  await writeMapImages({ categories, labels, outputDirectory });
  return path.join(outputDirectory, 'app/mapImages');
}

test('the module names each icon and label once', async () => {
  const source = readFileSync(`${await writeImages()}.js`, 'utf8');
  assert.deepEqual(source.match(/"(icon|lake)-.+"/g), ['"icon-cog"', '"lake-Drużno"']);
});

test('every image has both transparent and opaque pixels', async () => {
  const imageDirectory = await writeImages();
  for (const fileName of readdirSync(imageDirectory)) {
    const { channels } = await sharp(path.join(imageDirectory, fileName)).stats();
    assert.deepEqual([channels[3].min, channels[3].max], [0, 255], fileName);
  }
});
