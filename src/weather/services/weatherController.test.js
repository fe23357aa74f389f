import { setTimeout as sleep } from 'node:timers/promises';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeSqlite } from '../../../dev/fakes/sqlite.js';
import { captureWarnings } from '../../../tests/support/captureWarnings.js';
import { startTestHost } from '../../../tests/support/testHost.js';
import { createUserDatabase } from '../../shared/database/userDatabase.js';
import { MINUTE_MS } from '../utils/forecastRules.js';
import { readForecasts } from './forecastRepository.js';
import { createWeatherController } from './weatherController.js';

const MUNICIPALITIES = [
  { id: 'ostroda', lat: 53.7, lon: 19.96 },
  { id: 'elblag', lat: 54.2, lon: 19.4 },
];
const STALE_AGE_MS = 61 * MINUTE_MS;

let clock, host, services, sqlite, userDatabase, queryClient, device, content, weather;

beforeEach(async () => {
  clock = createFakeClock();
  host = await startTestHost({ getTime: clock.getTime });
  services = { clock, fetch: jest.fn(fetch), config: { weatherUrl: `${host.url}/v1/forecast` } };
  sqlite = await createFakeSqlite();
  userDatabase = createUserDatabase({ sqlite, clock });
  queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } },
  });
  device = { store: createStore(() => ({ isOnline: true, isForeground: true })) };
  content = { store: createStore(() => ({ catalog: { municipalities: MUNICIPALITIES } })) };
  weather = createWeatherController({ services, device, content, userDatabase, queryClient });
});

afterEach(async () => {
  jest.useRealTimers();
  weather.stop();
  await host.close();
});

async function waitUntil(isDone) {
  while (!isDone()) await sleep(5);
}

/** Resolves with the cached forecasts. */
async function createStaleCache() {
  await weather.refresh();
  clock.advanceTime(STALE_AGE_MS);
  return readForecasts(userDatabase);
}

function serveBody(text) {
  host.writeFile('body.json', text);
  services.config.weatherUrl = `${host.url}/body.json`;
}

async function fetchValidBody() {
  return (await fetch(services.fetch.mock.lastCall[0])).json();
}

describe('the request', () => {
  test('asks for every municipality at once', async () => {
    await weather.refresh();

    expect(host.requests.map(({ query }) => ({ ...query }))).toEqual([
      {
        latitude: '53.7,54.2',
        longitude: '19.96,19.4',
        current: 'temperature_2m,weather_code,wind_speed_10m,wind_direction_10m',
        daily:
          'temperature_2m_max,temperature_2m_min,precipitation_probability_max,' +
          'wind_speed_10m_max,wind_direction_10m_dominant,weather_code,sunrise,sunset',
        forecast_days: '7',
        timezone: 'auto',
        wind_speed_unit: 'kmh',
      },
    ]);
  });

  test('carries a configured API key', async () => {
    services.config.weatherApiKey = 'test-key';

    await weather.refresh();

    expect(host.requests[0].query.apikey).toBe('test-key');
  });

  test('has its locations matched to municipalities by index', async () => {
    await weather.refresh();

    const forecasts = await readForecasts(userDatabase);
    expect(forecasts.get('ostroda').current.temperature).toBe(21);
    expect(forecasts.get('elblag').current.temperature).toBe(16);
  });

  test('may be answered with an object for a single municipality', async () => {
    content.store.setState({ catalog: { municipalities: [MUNICIPALITIES[0]] } });

    await weather.refresh();

    expect((await readForecasts(userDatabase)).get('ostroda').days).toHaveLength(7);
  });

  test('is shared by concurrent refreshes', async () => {
    await Promise.all([weather.refresh(), weather.resumeSession(), weather.refresh()]);

    expect(host.requests).toHaveLength(1);
  });

  test('is not sent offline', async () => {
    device.store.setState({ isOnline: false });

    await weather.refresh();

    expect(services.fetch).not.toHaveBeenCalled();
  });
});

describe('automatic refresh', () => {
  test('leaves a cache of 60 minutes alone', async () => {
    await weather.refresh();
    clock.advanceTime(60 * MINUTE_MS);

    await weather.resumeSession();

    expect(host.requests).toHaveLength(1);
  });

  test.each(['isOnline', 'isForeground'])('runs when %s becomes true', async (fieldName) => {
    await createStaleCache();
    device.store.setState({ [fieldName]: false });
    weather.start();

    device.store.setState({ [fieldName]: true });
    await waitUntil(() => host.requests.length === 2);
    await waitUntil(() => weather.store.getState().status === 'refreshed');

    expect((await readForecasts(userDatabase)).get('elblag').fetchedAt).toBe(clock.getTime());
  });

  test('runs when a content update has added a municipality', async () => {
    await weather.refresh();
    const municipalities = [...MUNICIPALITIES, { id: 'susz', lat: 53.72, lon: 19.34 }];
    content.store.setState({ catalog: { municipalities } });

    await weather.resumeSession();

    expect((await readForecasts(userDatabase)).has('susz')).toBe(true);
  });

  test('replaces an invalid row', async () => {
    await weather.refresh();
    await userDatabase.execute("UPDATE weather_cache SET days = '[{'");
    captureWarnings();

    await weather.resumeSession();

    expect((await readForecasts(userDatabase)).size).toBe(2);
  });
});

describe('the cache survives', () => {
  async function expectFailureToKeep(expectedForecasts) {
    await weather.refresh();
    expect(weather.store.getState().status).toBe('failed');
    expect(await readForecasts(userDatabase)).toEqual(expectedForecasts);
  }

  test.each([
    ['status 400', { type: 'refuse', status: 400 }],
    ['status 429', { type: 'refuse', status: 429 }],
    ['status 503', { type: 'refuse', status: 503 }],
    ['a truncated body', { type: 'drop' }],
    ['HTML with status 200', { type: 'html' }],
  ])('%s', async (_description, fault) => {
    const forecasts = await createStaleCache();
    host.setFaults([fault]);

    await expectFailureToKeep(forecasts);
  });

  test.each([
    ['a missing location', ([first]) => JSON.stringify([first])],
    ['one unusable location', ([first]) => JSON.stringify([first, { elevation: 99 }])],
    ['error text after the JSON', (body) => `${JSON.stringify(body)}Unexpected error`],
  ])('%s', async (_description, createText) => {
    const forecasts = await createStaleCache();
    serveBody(createText(await fetchValidBody()));

    await expectFailureToKeep(forecasts);
  });

  test.each(['hang', 'stall'])('the fault "%s", which fails at 10 s', async (type) => {
    const forecasts = await createStaleCache();
    host.setFaults([{ type }]);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    weather.refresh();
    await waitUntil(() => host.requests.length === 2);
    // A stalled response resolves `fetch`, so the timeout then interrupts the body.
    if (type === 'stall') await services.fetch.mock.results[1].value;
    await jest.advanceTimersByTimeAsync(9_999);
    expect(weather.store.getState().status).toBe('refreshing');
    await jest.advanceTimersByTimeAsync(1);

    expect(weather.store.getState().status).toBe('failed');
    expect(await readForecasts(userDatabase)).toEqual(forecasts);
  });

  test('a full disk', async () => {
    const forecasts = await createStaleCache();
    sqlite.setStatementListener(({ sql }) => {
      if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
    });

    await expectFailureToKeep(forecasts);

    expect(weather.store.getState().failureReason).toBe('diskFull');
  });
});

describe('after status 429', () => {
  test.each([
    [3600, 3599, 1],
    [3600, 3600, 2],
    [undefined, 59, 1],
    [undefined, 60, 2],
  ])(
    'with Retry-After %s, a refresh %i s later makes the request count %i',
    async (retryAfterSeconds, elapsedSeconds, expectedCount) => {
      host.setFaults([{ type: 'refuse', status: 429, retryAfterSeconds }]);
      await weather.refresh();
      clock.advanceTime(elapsedSeconds * 1000);

      await weather.refresh();

      expect(host.requests).toHaveLength(expectedCount);
    },
  );
});

describe('discardSession', () => {
  test('keeps a request in flight from writing the cache', async () => {
    host.setFaults([{ type: 'delay', delayMs: 200 }]);
    const refreshPromise = weather.refresh();
    await waitUntil(() => host.requests.length === 1);

    await weather.discardSession();
    await refreshPromise;

    expect((await readForecasts(userDatabase)).size).toBe(0);
  });

  test('waits for a write that has started', async () => {
    const events = [];
    sqlite.setStatementListener(async ({ sql }) => {
      if (!sql.startsWith('INSERT')) return;
      events.push('write started');
      await sleep(20);
      events.push('write finished');
    });
    weather.refresh();
    await waitUntil(() => events.length > 0);

    await weather.discardSession();

    expect(events).toEqual(['write started', 'write finished']);
  });

  test('leaves no forecast in memory', async () => {
    await weather.refresh();
    await weather.resumeSession();

    await weather.discardSession();

    expect(queryClient.getQueryData(['user', 'weather']).size).toBe(0);
  });

  test('stops device changes from refilling the cache', async () => {
    device.store.setState({ isOnline: false });
    weather.start();
    await weather.discardSession();

    device.store.setState({ isOnline: true });
    await sleep(20);

    expect(services.fetch).not.toHaveBeenCalled();
  });

  test('is ended by resumeSession', async () => {
    await weather.discardSession();

    await weather.resumeSession();

    expect((await readForecasts(userDatabase)).size).toBe(2);
  });
});
