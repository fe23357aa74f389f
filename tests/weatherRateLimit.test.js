import { waitFor } from '@testing-library/react-native';
import { launchApp } from './support/launchApp.js';
import { setUpWeatherApp } from './support/weatherSteps.js';

const app = setUpWeatherApp();

test('after status 429 on Wi-Fi, the forecast loads on mobile data', async () => {
  app.host.setFaults([
    { type: 'refuse', pathPrefix: '/v1/', status: 429, retryAfterSeconds: 3600, count: 1 },
  ]);
  app.setConnection('wifi');
  const { weather } = await launchApp(app.services);
  await waitFor(() => expect(weather.store.getState().failureReason).toBe('rateLimited'));

  app.setConnection('cellular');

  await waitFor(() => expect(weather.store.getState().status).toBe('refreshed'));
});
