import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { stringify } from 'yaml';
import { compileContent } from '../content/compileContent.js';
import { createPoi, formatFeatures, writeFixture } from '../content/contentFixture.js';
import { calculateMd5 } from './fileCache.js';
import { buildMediaPack } from './mediaPack.js';

const RECORDING_KEY = 'recordings/pl/mill.mp3';
const RECORDING_FILES = { [RECORDING_KEY]: 'audio', 'recordings/pl/mill.txt': 'Jan' };

function createProject(files) {
  const contentDirectory = writeFixture({
    'pois/mill.yaml': createPoi({ artwork: 'village' }),
    ...files,
  });
  const resolvePath = (...segments) => path.join(contentDirectory, ...segments);
  const build = (options) =>
    buildMediaPack({
      ...compileContent({ contentDirectory }),
      outputDirectory: resolvePath('dist'),
      cacheDirectory: resolvePath('cache'),
      ...options,
    });
  const buildFile = async (key) => {
    const pack = await build({ keys: [key] });
    return readFileSync(resolvePath('dist', pack.files[0].path));
  };
  return { resolvePath, build, buildFile };
}

function createPhoto(background = 'green') {
  return sharp({ create: { width: 40, height: 20, channels: 3, background } }).jpeg();
}

function createPhotoProject(photoBytes) {
  return createProject({ 'photos/mill.jpg': photoBytes, 'photos/mill.txt': 'Anna' });
}

test('the pack holds each picture, its thumbnail and both narrations', async () => {
  const project = createProject({
    'pois/port.yaml': null,
    'pois/plane.yaml': null,
    'pois/castle.yaml': null,
    'geometry/lifts.geojson': formatFeatures(),
  });
  const { files } = await project.build();
  assert.deepEqual(
    files.map(({ key }) => key),
    [
      'illustrations/village.webp',
      'maps/mill.webp',
      'narrations/en/mill.mp3',
      'narrations/pl/mill.mp3',
      'thumbnails/illustrations/village.webp',
      'thumbnails/maps/mill.webp',
    ],
  );
});

test('the manifest gives the path, size and hash of a file', async () => {
  const { build, resolvePath } = createProject(RECORDING_FILES);
  await build({ keys: [RECORDING_KEY] });
  const md5 = calculateMd5('audio');
  assert.deepEqual(JSON.parse(readFileSync(resolvePath('dist/media/manifest.json'))), {
    files: [{ key: RECORDING_KEY, path: `media/${md5}.mp3`, bytes: 5, md5 }],
  });
});

test('a replaced file is removed', async () => {
  const { build, resolvePath } = createProject(RECORDING_FILES);
  await build({ keys: [RECORDING_KEY] });
  writeFileSync(resolvePath(RECORDING_KEY), 'retake');
  await build({ keys: [RECORDING_KEY] });
  assert.deepEqual(readdirSync(resolvePath('dist/media')), [
    `${calculateMd5('retake')}.mp3`,
    'manifest.json',
  ]);
});

test('a pack over the limit fails and leaves no manifest', async () => {
  const { build, resolvePath } = createProject(RECORDING_FILES);
  await build({ keys: [RECORDING_KEY] });
  await assert.rejects(build({ keys: [RECORDING_KEY], maxBytes: 4 }), /5 bytes; the limit is 4/);
  assert.equal(existsSync(resolvePath('dist/media/manifest.json')), false);
});

test('an unknown key is an error', async () => {
  await assert.rejects(createProject().build({ keys: ['maps/x.webp'] }), /"maps\/x\.webp"/);
});

test('an unchanged file comes from the cache', async () => {
  const { buildFile, resolvePath } = createProject();
  await buildFile('thumbnails/maps/mill.webp');
  writeFileSync(resolvePath('cache', readdirSync(resolvePath('cache'))[0]), 'cached');
  assert.equal(String(await buildFile('thumbnails/maps/mill.webp')), 'cached');
});

test('an edited description is spoken again', async () => {
  const { buildFile, resolvePath } = createProject();
  const originalBytes = await buildFile('narrations/en/mill.mp3');
  writeFileSync(
    resolvePath('pois/mill.yaml'),
    stringify(createPoi({ description_en: 'Rebuilt.' })),
  );
  assert.notDeepEqual(await buildFile('narrations/en/mill.mp3'), originalBytes);
});

test('a photograph replaced under the same name is converted again', async () => {
  const { buildFile, resolvePath } = createPhotoProject(await createPhoto().toBuffer());
  const originalBytes = await buildFile('photos/mill.webp');
  await createPhoto('red').toFile(resolvePath('photos/mill.jpg'));
  assert.notDeepEqual(await buildFile('photos/mill.webp'), originalBytes);
});

test('a photograph is rotated as its EXIF orientation says', async () => {
  const photoBytes = await createPhoto().withMetadata({ orientation: 6 }).toBuffer();
  const bytes = await createPhotoProject(photoBytes).buildFile('photos/mill.webp');
  const { width, height } = await sharp(bytes).metadata();
  assert.deepEqual({ width, height }, { width: 20, height: 40 });
});

test('a photograph loses its metadata', async () => {
  const exif = { IFD0: { Artist: 'Anna' } };
  const photoBytes = await createPhoto().withExif(exif).toBuffer();
  const bytes = await createPhotoProject(photoBytes).buildFile('photos/mill.webp');
  assert.equal((await sharp(bytes).metadata()).exif, undefined);
});

test('a damaged photograph is an error that names the file', async () => {
  await assert.rejects(
    createPhotoProject('not a picture').buildFile('photos/mill.webp'),
    /photos\/mill\.jpg: /,
  );
});
