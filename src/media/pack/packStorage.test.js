import { createMediaPackHarness } from '../../../tests/support/mediaPackHarness.js';
import { waitUntil } from '../../../tests/support/waitUntil.js';
import { getFileName } from './manifest.js';

const MEDIA = { 'maps/kept.webp': 'kept', 'maps/changed.webp': 'old', 'maps/removed.webp': 'gone' };
const UPDATED_MEDIA = { 'maps/kept.webp': 'kept', 'maps/changed.webp': 'newer' };

let harness;
let host;
let fileSystem;
let keptFile;

beforeEach(async () => {
  harness = await createMediaPackHarness();
  ({ host, fileSystem } = harness);
  [keptFile] = host.publishMedia(MEDIA);
  await harness.download();
  host.requests.length = 0;
});

afterEach(() => harness.close());

function readText(key) {
  return harness.readMedia(key)?.toString();
}

function launchOffline() {
  return harness.launch({ networkRestriction: 'waitingForNetwork' });
}

describe('at launch', () => {
  test('the pack is complete without a network', async () => {
    await launchOffline();
    expect([harness.getState().status, readText('maps/kept.webp')]).toEqual(['complete', 'kept']);
  });

  test("media opens after an iOS update has moved the app's directory", async () => {
    fileSystem.setRootUri('file:///moved/');
    await launchOffline();
    expect(readText('maps/kept.webp')).toBe('kept');
  });

  test('a file of the wrong size is not shown', async () => {
    await fileSystem.writeText(`media/${getFileName(keptFile)}`, 'ke');
    await launchOffline();
    expect(harness.pack.getUri('maps/kept.webp')).toBeNull();
  });

  test('a file that has vanished is downloaded again', async () => {
    await fileSystem.deleteFile(`media/${getFileName(keptFile)}`);
    await harness.launch();
    await harness.waitForStatus('complete');
    expect(readText('maps/kept.webp')).toBe('kept');
  });

  test('the temporary index serves when a kill interrupted its move', async () => {
    await harness.pack.dispose();
    await fileSystem.moveFile('media-index.json', 'media-index.json.tmp');
    await launchOffline();
    expect(harness.getState().status).toBe('complete');
  });

  test('a damaged index costs only the manifest, not the files', async () => {
    await harness.pack.dispose();
    await fileSystem.writeText('media-index.json', '{"intent":');
    await harness.launch();
    await harness.download();
    expect(harness.listFileRequests()).toEqual([]);
  });
});

describe('after an update on the host', () => {
  let changedFile;

  beforeEach(() => {
    [, changedFile] = host.publishMedia(UPDATED_MEDIA);
  });

  async function waitForUpdate() {
    await harness.pack.refresh();
    await waitUntil(() => readText('maps/changed.webp') === 'newer');
  }

  test('only the changed file is downloaded', async () => {
    await waitForUpdate();
    expect(harness.listFileRequests().map(({ path }) => path)).toEqual([`/${changedFile.path}`]);
  });

  test('the old file stays, across a restart, until its replacement is verified', async () => {
    host.setFaults([{ type: 'corrupt', pathPrefix: `/${changedFile.path}` }]);
    await harness.pack.refresh();
    await harness.waitForStatus('failed');
    await launchOffline();
    expect(readText('maps/changed.webp')).toBe('old');
  });

  test('unused files are deleted', async () => {
    await waitForUpdate();
    await harness.pack.dispose();
    const names = (await fileSystem.listFiles('media')).map(({ name }) => name);
    expect(names).toEqual([keptFile, changedFile].map(getFileName));
  });

  test('on mobile data the update is reported and waits for Wi-Fi', async () => {
    await harness.pack.setNetworkRestriction('waitingForWifi');
    await harness.waitForStatus('waitingForWifi');
    expect(harness.listFileRequests()).toEqual([]);
  });
});

test.each([
  ['a key that leaves the media directory', (file) => [{ ...file, key: '../user.db' }]],
  ['an absolute key', (file) => [{ ...file, key: '/user.db' }]],
  ['a hash that is a path', (file) => [{ ...file, md5: '../user' }]],
  ['a path that is a URL', (file) => [{ ...file, path: `${host.url}/${file.path}` }]],
  ['no files', () => []],
])('a manifest with %s changes nothing', async (_description, createFiles) => {
  const entries = await fileSystem.listFiles('media');
  host.writeFile('media/manifest.json', JSON.stringify({ files: createFiles(keptFile) }));
  await harness.pack.refresh();
  await waitUntil(() => host.requests.length > 1);
  expect(harness.getState().status).toBe('complete');
  expect(await fileSystem.listFiles('media')).toEqual(entries);
});
