import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { calculateMd5 } from './fileCache.js';
import { addMediaKeys } from './mediaKeys.js';
import { buildMediaPack } from './mediaPack.js';
import { createContent, createContentDirectory, createPoi, EMPTY_OVERVIEW } from './testSupport.js';

const RECORDING_KEY = 'recordings/pl/mill.mp3';
const RECORDING_FILES = { [RECORDING_KEY]: 'audio', 'recordings/pl/mill.txt': 'Jan' };

function createProject(t, files) {
  const contentDirectory = createContentDirectory(t, files);
  const resolvePath = (...segments) => path.join(contentDirectory, ...segments);
  const build = ({ content = createContent(), ...options } = {}) =>
    buildMediaPack({
      content: addMediaKeys(content, { contentDirectory }),
      overview: EMPTY_OVERVIEW,
      contentDirectory,
      outputDirectory: resolvePath('dist'),
      cacheDirectory: resolvePath('cache'),
      ...options,
    });
  const buildFile = async (key, options) => {
    const pack = await build({ keys: [key], ...options });
    return readFileSync(resolvePath('dist', pack.files[0].path));
  };
  return { resolvePath, build, buildFile };
}

function createPhoto(background = 'green') {
  return sharp({ create: { width: 40, height: 20, channels: 3, background } }).jpeg();
}

function createPhotoProject(t, photoBytes) {
  return createProject(t, { 'photos/mill.jpg': photoBytes, 'photos/mill.txt': 'Anna' });
}

test('the pack holds each picture, its thumbnail and both narrations', async (t) => {
  const { files } = await createProject(t).build();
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

test('the manifest gives the path, size and hash of a file', async (t) => {
  const { build, resolvePath } = createProject(t, RECORDING_FILES);
  await build({ keys: [RECORDING_KEY] });
  const md5 = calculateMd5('audio');
  assert.deepEqual(JSON.parse(readFileSync(resolvePath('dist/media/manifest.json'))), {
    files: [{ key: RECORDING_KEY, path: `media/${md5}.mp3`, bytes: 5, md5 }],
  });
});

test('a replaced file is removed', async (t) => {
  const { build, resolvePath } = createProject(t, RECORDING_FILES);
  await build({ keys: [RECORDING_KEY] });
  writeFileSync(resolvePath(RECORDING_KEY), 'retake');
  await build({ keys: [RECORDING_KEY] });
  assert.deepEqual(readdirSync(resolvePath('dist/media')), [
    `${calculateMd5('retake')}.mp3`,
    'manifest.json',
  ]);
});

test('a pack over the limit fails and leaves no manifest', async (t) => {
  const { build, resolvePath } = createProject(t, RECORDING_FILES);
  await build({ keys: [RECORDING_KEY] });
  await assert.rejects(build({ keys: [RECORDING_KEY], maxBytes: 4 }), /5 bytes; the limit is 4/);
  assert.equal(existsSync(resolvePath('dist/media/manifest.json')), false);
});

test('an unknown key is an error', async (t) => {
  await assert.rejects(createProject(t).build({ keys: ['maps/x.webp'] }), /"maps\/x\.webp"/);
});

test('a narration with the id of a place is an error', async (t) => {
  const content = createContent({ narrations: [{ id: 'mill' }] });
  await assert.rejects(createProject(t).build({ content }), /narrations\/mill\.yaml/);
});

test('an unchanged file comes from the cache', async (t) => {
  const { buildFile, resolvePath } = createProject(t);
  await buildFile('thumbnails/maps/mill.webp');
  writeFileSync(resolvePath('cache', readdirSync(resolvePath('cache'))[0]), 'cached');
  assert.equal(String(await buildFile('thumbnails/maps/mill.webp')), 'cached');
});

test('an edited description is spoken again', async (t) => {
  const { buildFile } = createProject(t);
  const originalBytes = await buildFile('narrations/en/mill.mp3');
  const content = createContent({ pois: [createPoi({ description_en: 'Rebuilt.' })] });
  assert.notDeepEqual(await buildFile('narrations/en/mill.mp3', { content }), originalBytes);
});

test('a photograph replaced under the same name is converted again', async (t) => {
  const { buildFile, resolvePath } = createPhotoProject(t, await createPhoto().toBuffer());
  const originalBytes = await buildFile('photos/mill.webp');
  await createPhoto('red').toFile(resolvePath('photos/mill.jpg'));
  assert.notDeepEqual(await buildFile('photos/mill.webp'), originalBytes);
});

test('a photograph is rotated as its EXIF orientation says', async (t) => {
  const photoBytes = await createPhoto().withMetadata({ orientation: 6 }).toBuffer();
  const bytes = await createPhotoProject(t, photoBytes).buildFile('photos/mill.webp');
  const { width, height } = await sharp(bytes).metadata();
  assert.deepEqual({ width, height }, { width: 20, height: 40 });
});

test('a photograph loses its metadata', async (t) => {
  const exif = { IFD0: { Artist: 'Anna' } };
  const photoBytes = await createPhoto().withExif(exif).toBuffer();
  const bytes = await createPhotoProject(t, photoBytes).buildFile('photos/mill.webp');
  assert.equal((await sharp(bytes).metadata()).exif, undefined);
});

test('a damaged photograph is an error that names the file', async (t) => {
  await assert.rejects(createPhotoProject(t, 'not a picture').build(), /photos\/mill\.jpg: /);
});
