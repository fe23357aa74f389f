import { createBytes, createMediaPackHarness } from '../../../tests/support/mediaPackHarness.js';
import { getFileName } from './manifest.js';

const KEY = 'narrations/en/lock.mp3';
const BYTES = createBytes(1000);

let harness;
let file;
let partialPath;

beforeEach(async () => {
  harness = await createMediaPackHarness();
  [file] = harness.host.publishMedia({ [KEY]: BYTES });
  partialPath = `media/${getFileName(file)}.part`;
});

afterEach(() => harness.close());

function setFileFault(fault) {
  harness.host.setFaults([{ pathPrefix: `/${file.path}`, ...fault }]);
}

function listRanges() {
  return harness.listFileRequests().map(({ range }) => range);
}

/** Relaunches with a `fetch` that passes each 206 response through `replaceResponse`. */
function launchWithRangeResponses(replaceResponse) {
  return harness.launch({
    async fetch(url, options) {
      const response = await fetch(url, options);
      if (response.status !== 206) return response;
      return replaceResponse(Buffer.from(await response.arrayBuffer()), response.headers);
    },
  });
}

test('requests a large file in ranges of 512 KiB', async () => {
  harness.host.publishMedia({ [KEY]: createBytes(1_100_000) });
  await harness.download();
  expect(listRanges()).toEqual(['bytes=0-524287', 'bytes=524288-1048575', 'bytes=1048576-1099999']);
});

describe('with 400 of 1,000 bytes on disk', () => {
  beforeEach(() => harness.fileSystem.appendBytes(partialPath, BYTES.subarray(0, 400)));

  test('requests only the rest', async () => {
    await harness.download();
    expect(listRanges()).toEqual(['bytes=400-999']);
  });

  test('ends with the right file when the host ignores Range', async () => {
    setFileFault({ type: 'ignoreRange' });
    await harness.download();
    expect(harness.readMedia(KEY)).toEqual(BYTES);
  });

  test("keeps them when a hotspot's page arrives with status 200", async () => {
    setFileFault({ type: 'html' });
    await harness.pack.download();
    await harness.waitForStatus('failed');
    expect(await harness.fileSystem.getFileSize(partialPath)).toBe(400);
  });

  test('starts from zero after status 416', async () => {
    setFileFault({ type: 'refuse', status: 416, count: 1 });
    await harness.download();
    expect(listRanges()).toEqual(['bytes=400-999', 'bytes=0-999']);
  });

  test('writes nothing from a range that starts elsewhere', async () => {
    const headers = { 'Content-Range': 'bytes 0-599/1000' };
    await launchWithRangeResponses((body) => new Response(body, { status: 206, headers }));
    await harness.pack.download();
    await harness.waitForStatus('failed');
    expect(await harness.fileSystem.getFileSize(partialPath)).toBe(400);
  });
});

test('ends with the new file when it changes on the host between two halves', async () => {
  const newBytes = createBytes(600_000, 2);
  harness.host.publishMedia({ [KEY]: createBytes(600_000, 1) });
  const unsubscribe = harness.pack.store.subscribe(({ downloadedBytes }) => {
    if (downloadedBytes === 0) return;
    unsubscribe();
    harness.host.publishMedia({ [KEY]: newBytes });
  });
  await harness.download();
  expect(harness.readMedia(KEY).equals(newBytes)).toBe(true);
});

test('continues after a range that is shorter than requested', async () => {
  await launchWithRangeResponses(
    (body, headers) => new Response(body.subarray(0, 600), { status: 206, headers }),
  );
  await harness.download();
  expect(listRanges()).toEqual(['bytes=0-999', 'bytes=600-999']);
});

test('counts an empty range as a failure', async () => {
  await launchWithRangeResponses((_body, headers) => new Response('', { status: 206, headers }));
  await harness.pack.download();
  await harness.waitForStatus('failed');
  expect(harness.readMedia(KEY)).toBeNull();
});

test('verifies a whole partial file without a request', async () => {
  await harness.fileSystem.appendBytes(partialPath, BYTES);
  await harness.download();
  expect(listRanges()).toEqual([]);
});

test('deletes a file with the wrong hash', async () => {
  setFileFault({ type: 'corrupt' });
  await harness.pack.download();
  await harness.waitForStatus('failed');
  expect(await harness.fileSystem.listFiles('media')).toEqual([]);
});

test('a range that stalls fails after the timeout, whatever its size', async () => {
  [file] = harness.host.publishMedia({ [KEY]: createBytes(500_000) });
  await harness.launch({ timeoutMs: 300, retryDelaysMs: [] });
  setFileFault({ type: 'stall' });
  await harness.pack.download();
  await harness.waitForStatus('failed');
  expect(harness.readMedia(KEY)).toBeNull();
});

test.each(['drop', 'corrupt', 'html', 'refuse', 'hang', 'stall'])(
  'recovers from the %s fault',
  async (type) => {
    await harness.launch({ timeoutMs: 300, retryDelaysMs: Array(20).fill(1) });
    setFileFault({ type, count: 2 });
    await harness.download();
    expect(harness.readMedia(KEY)).toEqual(BYTES);
  },
);
