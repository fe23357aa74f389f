import { startTestHost } from '../../../tests/support/testHost.js';
import { fetchBytes, fetchJson } from './http.js';

let host;
let url;

beforeEach(async () => {
  host = await startTestHost();
  host.writeFile('data.json', '{"name":"Śluza"}');
  url = `${host.url}/data.json`;
});

afterEach(() => host.close());

/** Returns a response with one chunk for each byte of `text`. */
function createChunkedResponse(text, waitForChunk) {
  const bytes = [...Buffer.from(text)];
  const body = new ReadableStream({
    async pull(controller) {
      await waitForChunk?.();
      controller.enqueue(Uint8Array.of(bytes.shift()));
      if (bytes.length === 0) controller.close();
    },
  });
  return new Response(body);
}

test('fetchJson parses the body', async () => {
  expect(await fetchJson(fetch, url)).toEqual({ name: 'Śluza' });
});

test('fetchBytes returns the status and the requested range', async () => {
  const { status, body } = await fetchBytes(fetch, url, { headers: { Range: 'bytes=0-1' } });
  expect([status, [...body]]).toEqual([206, [0x7b, 0x22]]);
});

test.each([
  ['hang', 'timeout'],
  ['stall', 'timeout'],
])('the %s fault fails with code %s', async (type, code) => {
  host.setFaults([{ type }]);
  await expect(fetchJson(fetch, url, { timeoutMs: 100 })).rejects.toMatchObject({ code });
});

test.each([
  ['drop', 'network'],
  ['html', 'invalidJson'],
  ['refuse', 'status'],
])('the %s fault is reported as %s', async (type, code) => {
  host.setFaults([{ type }]);
  await expect(fetchJson(fetch, url)).rejects.toMatchObject({ code });
});

test('a refusal carries its status and Retry-After', async () => {
  host.setFaults([{ type: 'refuse', status: 429, retryAfterSeconds: 60 }]);
  await expect(fetchJson(fetch, url)).rejects.toMatchObject({ status: 429, retryAfterSeconds: 60 });
});

test("a Retry-After date is measured on the host's clock", async () => {
  const headers = {
    Date: 'Fri, 26 Jun 2026 10:00:00 GMT',
    'Retry-After': 'Fri, 26 Jun 2026 10:02:00 GMT',
  };
  const fakeFetch = async () => new Response('', { status: 503, headers });
  await expect(fetchJson(fakeFetch, url)).rejects.toMatchObject({ retryAfterSeconds: 120 });
});

test('a Content-Length over maxBytes fails before the body is read', async () => {
  host.setFaults([{ type: 'stall' }]);
  await expect(fetchJson(fetch, url, { maxBytes: 5 })).rejects.toMatchObject({ code: 'tooLarge' });
});

test('a body over maxBytes fails without Content-Length too', async () => {
  const fakeFetch = async () => new Response('"0123456789"');
  const request = fetchJson(fakeFetch, url, { maxBytes: 5 });
  await expect(request).rejects.toMatchObject({ code: 'tooLarge' });
});

test('times out when fetch ignores the abort signal', async () => {
  const request = fetchJson(() => new Promise(() => {}), url, { timeoutMs: 10 });
  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test('fetchJson decodes a character that is split between two chunks', async () => {
  const fakeFetch = async () => createChunkedResponse('"Śluza"');
  expect(await fetchJson(fakeFetch, url)).toBe('Śluza');
});

describe('a body that arrives one byte every 9 s', () => {
  const fakeFetch = async () =>
    createChunkedResponse('[12]', () => new Promise((resolve) => setTimeout(resolve, 9000)));

  async function runRequest(request) {
    const [[result]] = await Promise.all([
      Promise.allSettled([request]),
      jest.advanceTimersByTimeAsync(60_000),
    ]);
    return result;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is read to its end', async () => {
    const { value } = await runRequest(fetchBytes(fakeFetch, url));
    expect(Buffer.from(value.body).toString()).toBe('[12]');
  });

  test('times out with isTotalTimeout', async () => {
    const { reason } = await runRequest(fetchJson(fakeFetch, url, { isTotalTimeout: true }));
    expect(reason.code).toBe('timeout');
  });
});

test('an abort ends a pending request', async () => {
  host.setFaults([{ type: 'hang' }]);
  const controller = new AbortController();
  const request = fetchJson(fetch, url, { signal: controller.signal });
  controller.abort();
  await expect(request).rejects.toMatchObject({ code: 'aborted' });
});
