import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from 'cors';
import express from 'express';
import { createFaultInjector } from './faults.js';
import { createWeatherFake } from './weather.js';

const MANIFEST_POLL_INTERVAL_MS = 50;

/**
 * Starts a fake of the static host for `directory`, and of Open-Meteo. Port 0 selects a free port.
 * Resolves with `{ url, requests, setFaults, setWeatherScenario, close }`;
 * `requests` logs `{ path, query, range }`.
 */
export async function startServer({
  directory,
  port = 0,
  host = '127.0.0.1',
  mediaHoldMs = 5000,
  getTime = Date.now,
}) {
  const { getFaults, setFaults, injectFault } = createFaultInjector();
  const { getWeatherScenario, setWeatherScenario, sendForecast } = createWeatherFake(getTime);
  const requests = [];
  const app = express();

  app.use(cors({ exposedHeaders: ['Content-Range', 'Date', 'Retry-After'] }));
  app.get('/settings', (_request, response) => {
    response.json({ faults: getFaults(), weatherScenario: getWeatherScenario() });
  });
  app.put('/faults', express.json(), (request, response) => {
    try {
      setFaults(request.body);
      response.sendStatus(204);
    } catch (error) {
      response.status(400).json({ error: true, reason: error.message });
    }
  });
  app.put('/weather/:scenario', (request, response) => {
    setWeatherScenario(request.params.scenario);
    response.sendStatus(204);
  });
  app.use((request, response, next) => {
    requests.push({ path: request.path, query: request.query, range: request.headers.range });
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Faults apply to every route below this line.
  app.use(injectFault);
  app.get('/v1/forecast', sendForecast);
  app.use('/media', createMediaBuildMiddleware(directory, mediaHoldMs));
  app.use(express.static(directory));
  // Express's own error handler would print a stack trace for every status 416.
  app.use((error, _request, response, next) =>
    error.status === 416 ? response.sendStatus(416) : next(error),
  );

  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    setFaults,
    setWeatherScenario,
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

/**
 * Holds requests until the media build has written its manifest. After `holdMs`, which is below
 * the app's timeout, it answers with Retry-After, which the app does not count as a failure.
 */
function createMediaBuildMiddleware(directory, holdMs) {
  const manifestPath = path.join(directory, 'media', 'manifest.json');
  return async (_request, response, next) => {
    for (let heldMs = 0; !existsSync(manifestPath); heldMs += MANIFEST_POLL_INTERVAL_MS) {
      if (heldMs >= holdMs) {
        response.set('Retry-After', '1').sendStatus(503);
        return;
      }
      await sleep(MANIFEST_POLL_INTERVAL_MS);
    }
    next();
  };
}
