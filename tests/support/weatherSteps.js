import { act, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './launchApp.js';
import { startTestHost } from './testHost.js';
import { createTestServices } from './testServices.js';

const HOUR_MS = 60 * 60 * 1000;

/** Gives each test of the calling file `services`, offline at first, and a forecast `host`. */
export function setUpWeatherApp() {
  const app = {
    setConnection: (connection) => act(() => app.services.network.setConnection(connection)),

    /** Resolves with the runtime once the launch has cached the forecast. */
    async launchOnline() {
      app.setConnection('wifi');
      const runtime = await launchApp(app.services);
      await waitFor(() => expect(runtime.weather.store.getState().status).toBe('refreshed'));
      return runtime;
    },

    /** Caches the forecast at 10:00 on Friday 25 June, and launches again offline `hours` later. */
    async launchOfflineAfter(hours) {
      const { clock } = app.services;
      await app.launchOnline();
      app.setConnection('offline');
      clock.setTime(clock.getTime() + hours * HOUR_MS);
      await restartApp(app.services);
    },
  };

  beforeEach(async () => {
    app.host = await startTestHost({ getTime: () => app.services.clock.getTime() });
    app.services = await createTestServices({ weatherUrl: `${app.host.url}/v1/forecast` });
  });
  afterEach(() => app.host.close());
  return app;
}

export function openWeather() {
  return pressControl(/^Weather, /);
}

export async function openPicker() {
  await openWeather();
  await pressControl(/change municipality/);
}
