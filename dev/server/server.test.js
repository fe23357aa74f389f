import { startTestHost } from '../../tests/support/testHost.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

let host;

beforeEach(async () => {
  host = await startTestHost({ mediaHoldMs: 500 });
  host.writeFile('digits.txt', '0123456789');
});

afterEach(() => host.close());

function fetchDigits(headers) {
  return fetch(`${host.url}/digits.txt`, { headers });
}

function putFaults(faults) {
  return fetch(`${host.url}/faults`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(faults),
  });
}

test('serves a byte range', async () => {
  const response = await fetchDigits({ Range: 'bytes=2-4' });
  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('lets a page of another origin read Content-Range', async () => {
  const { headers } = await fetchDigits();
  expect(headers.get('Access-Control-Expose-Headers')).toContain('Content-Range');
});

test('holds a media request until the manifest exists', async () => {
  const pendingResponse = fetch(`${host.url}/media/manifest.json`);
  await waitUntil(() => host.requests.length === 1);
  host.publishMedia({});
  expect(await (await pendingResponse).json()).toEqual({ files: [] });
});

test('answers with Retry-After when the media build outlasts the hold', async () => {
  const { status, headers } = await fetch(`${host.url}/media/manifest.json`);
  expect([status, headers.get('Retry-After')]).toEqual([503, '1']);
});

test('the ignoreRange fault sends the whole file', async () => {
  host.setFaults([{ type: 'ignoreRange' }]);
  const response = await fetchDigits({ Range: 'bytes=2-4' });
  expect([response.status, await response.text()]).toEqual([200, '0123456789']);
});

test('the corrupt fault changes the bytes and keeps the length', async () => {
  host.setFaults([{ type: 'corrupt' }]);
  const body = Buffer.from(await (await fetchDigits()).arrayBuffer());
  expect(body).toHaveLength(10);
  expect(body.toString()).not.toBe('0123456789');
});

test('a fault affects `count` requests after `skipCount`', async () => {
  host.setFaults([{ type: 'refuse', skipCount: 1, count: 2 }]);
  const statuses = [];
  while (statuses.length < 4) statuses.push((await fetchDigits()).status);
  expect(statuses).toEqual([200, 503, 503, 200]);
});

test('a fault affects only paths under its prefix', async () => {
  host.setFaults([{ type: 'refuse', pathPrefix: '/media/' }]);
  expect((await fetchDigits()).status).toBe(200);
});

test('the control endpoint sets faults', async () => {
  await putFaults([{ type: 'refuse', status: 429 }]);
  expect((await fetchDigits()).status).toBe(429);
});

test('the control endpoint rejects an unknown fault type', async () => {
  expect((await putFaults([{ type: 'unknown' }])).status).toBe(400);
});

test('reports its settings as they were set, also while every other request fails', async () => {
  const faults = [{ type: 'refuse', count: 5 }];
  host.setFaults(faults);
  host.setWeatherScenario('winter');
  await fetchDigits();

  const response = await fetch(`${host.url}/settings`);

  expect(await response.json()).toEqual({ faults, weatherScenario: 'winter' });
});
