import { createBytes, createMediaPackHarness } from '../../../tests/support/mediaPackHarness.js';
import { waitUntil } from '../../../tests/support/waitUntil.js';
import { createMediaPack } from './mediaPack.js';

const KEYS = Array.from({ length: 10 }, (_, index) => `illustrations/${index}.webp`);
const MEDIA = Object.fromEntries(KEYS.map((key, index) => [key, createBytes(1000, index)]));

let harness;
let host;
let files;

beforeEach(async () => {
  harness = await createMediaPackHarness();
  host = harness.host;
  files = host.publishMedia(MEDIA);
});

afterEach(() => harness.close());

/** Leaves the download with three files done and the next four requests unanswered. */
async function downloadThreeFiles() {
  host.setFaults([{ type: 'hang', skipCount: 4 }]);
  await harness.pack.download();
  await waitUntil(() => harness.listFileRequests().length === 7);
  host.setFaults([]);
  host.requests.length = 0;
}

function readAllMedia() {
  return Object.fromEntries(KEYS.map((key) => [key, harness.readMedia(key)]));
}

test('sends no request before the network restriction is known', async () => {
  const fetchSpy = jest.fn(fetch);
  const pack = createMediaPack({
    fileSystem: harness.fileSystem,
    fetch: fetchSpy,
    hostUrl: host.url,
  });
  await pack.download();
  await pack.dispose();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('sends no request until the download is started', () => {
  expect([harness.getState().status, host.requests]).toEqual(['absent', []]);
});

test('downloads every file', async () => {
  await harness.download();
  expect(readAllMedia()).toEqual(MEDIA);
});

test('reports progress in bytes', async () => {
  await downloadThreeFiles();
  expect(harness.getState()).toMatchObject({ downloadedBytes: 3000, totalBytes: 10_000 });
});

test('has four requests in flight', async () => {
  let pendingCount = 0;
  let maxPendingCount = 0;
  await harness.launch({
    fetch(url, options) {
      maxPendingCount = Math.max(maxPendingCount, ++pendingCount);
      return fetch(url, options).finally(() => (pendingCount -= 1));
    },
  });
  await harness.download();
  expect(maxPendingCount).toBe(4);
});

test('requests thumbnails, then pictures, then audio', async () => {
  const [audio, picture, thumbnail] = host.publishMedia({
    'narrations/pl/lock.mp3': 'audio',
    'illustrations/lock.webp': 'picture',
    'thumbnails/illustrations/lock.webp': 'thumbnail',
  });
  const fetchSpy = jest.fn(fetch);
  await harness.launch({ fetch: fetchSpy });
  await harness.download();
  expect(fetchSpy.mock.calls.slice(1).map(([url]) => url)).toEqual(
    [thumbnail, picture, audio].map(({ path }) => `${host.url}/${path}`),
  );
});

test('downloads identical files once', async () => {
  host.publishMedia({ 'maps/castle.webp': 'map', 'maps/museum.webp': 'map' });
  await harness.download();
  expect(harness.listFileRequests()).toHaveLength(1);
});

test('resumes after a kill with the files that are missing', async () => {
  await downloadThreeFiles();
  await harness.launch();
  await harness.waitForStatus('complete');
  expect(harness.listFileRequests()).toHaveLength(7);
});

test('stays paused after a restart', async () => {
  await downloadThreeFiles();
  await harness.pack.pause();
  await harness.launch();
  expect([harness.getState().status, host.requests]).toEqual(['paused', []]);
});

test('resumes after a pause', async () => {
  await downloadThreeFiles();
  await harness.pack.pause();
  await harness.download();
  expect(readAllMedia()).toEqual(MEDIA);
});

describe.each(['waitingForNetwork', 'waitingForWifi'])(
  'restriction %s at file 3 of 10',
  (restriction) => {
    beforeEach(async () => {
      await downloadThreeFiles();
      await harness.pack.setNetworkRestriction(restriction);
    });

    test('stops and gives the reason', () => {
      expect([harness.getState().status, host.requests]).toEqual([restriction, []]);
    });

    test('resumes when it is lifted', async () => {
      await harness.pack.setNetworkRestriction(null);
      await harness.waitForStatus('complete');
      expect(harness.listFileRequests()).toHaveLength(7);
    });
  },
);

test.each(['html', 'hang'])('reports a hotspot with the %s fault at once', async (type) => {
  await harness.launch({ timeoutMs: 100, retryDelaysMs: [60_000] });
  host.setFaults([{ type }]);
  await harness.pack.download();
  await harness.waitForStatus('retrying');
  expect(host.requests.length).toBeLessThanOrEqual(1);
});

test('fails after the last retry delay', async () => {
  host.setFaults([{ type: 'refuse' }]);
  await harness.pack.download();
  await harness.waitForStatus('failed');
  expect(host.requests).toHaveLength(4);
});

test('keeps retrying for as long as it makes progress', async () => {
  await harness.launch({ retryDelaysMs: [1] });
  host.setFaults(
    files.map(({ path }, count) => ({ type: 'drop', pathPrefix: `/${path}`, count })).slice(0, 4),
  );
  await harness.download();
  expect(readAllMedia()).toEqual(MEDIA);
});

test('downloads the other files when the first five are missing on the host', async () => {
  const missingFiles = files.slice(0, 5);
  host.setFaults(missingFiles.map(({ path }) => ({ type: 'refuse', pathPrefix: `/${path}` })));
  await harness.pack.download();
  await harness.waitForStatus('failed');
  expect(harness.getState().downloadedBytes).toBe(5000);
});

test('waits for a pack that is still being built, without using up its retries', async () => {
  await harness.launch({ retryDelaysMs: [] });
  host.removeMedia();
  await harness.pack.download();
  await harness.waitForStatus('hostBusy');
  host.publishMedia(MEDIA);
  await harness.waitForStatus('complete');
  expect(readAllMedia()).toEqual(MEDIA);
});

describe('with 3,000 of 10,000 bytes done and 2,000 free', () => {
  beforeEach(async () => {
    await downloadThreeFiles();
    harness.fileSystem.setFreeBytes(2000);
    await harness.pack.download();
    await harness.waitForStatus('lowStorage');
  });

  test('requires the remaining 7,000', () => {
    const { totalBytes, downloadedBytes } = harness.getState();
    expect(totalBytes - downloadedBytes).toBe(7000);
  });

  test('completes once there is space', async () => {
    harness.fileSystem.setFreeBytes();
    await harness.download();
    expect(readAllMedia()).toEqual(MEDIA);
  });
});

test('reports low storage when the disk fills during the download', async () => {
  const unsubscribe = harness.pack.store.subscribe(({ downloadedBytes }) => {
    if (downloadedBytes === 0) return;
    unsubscribe();
    harness.fileSystem.setFreeBytes(500);
  });
  await harness.pack.download();
  await harness.waitForStatus('lowStorage');
  expect(harness.getState().downloadedBytes).toBeLessThan(10_000);
});

test('fails on a write error that free space does not explain', async () => {
  await downloadThreeFiles();
  harness.fileSystem.setWriteError(new Error('Input/output error'));
  await harness.pack.download();
  await harness.waitForStatus('failed');
  expect(harness.getState().downloadedBytes).toBe(3000);
});

test('a re-download fetches every file again', async () => {
  await harness.download();
  await harness.pack.redownload();
  await harness.waitForStatus('complete');
  expect(harness.listFileRequests()).toHaveLength(20);
});

test('a re-download that fails keeps every file usable', async () => {
  await harness.download();
  host.setFaults([{ type: 'corrupt', skipCount: 1 }]);
  await harness.pack.redownload();
  await harness.waitForStatus('failed');
  expect(readAllMedia()).toEqual(MEDIA);
});

test('removal during a download leaves no file and nothing to resume', async () => {
  await downloadThreeFiles();
  await harness.pack.remove();
  await harness.launch();
  expect(harness.getState().status).toBe('absent');
  expect(await harness.fileSystem.listFiles('media')).toEqual([]);
});
