import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './support/launchApp.js';
import { startTestHost } from './support/testHost.js';
import { createTestServices } from './support/testServices.js';

let host;
let services;

beforeEach(async () => {
  host = await startTestHost({ getTime: () => services.clock.getTime() });
  host.publishMedia({ 'maps/lock.webp': 'map' });
  services = await createTestServices({ hostUrl: host.url, weatherUrl: `${host.url}/v1/forecast` });
});

afterEach(() => host.close());

async function launchInSettings() {
  await launchApp(services);
  await pressControl('Settings');
}

test('a new phone that is offline has only the guide', async () => {
  services.network.setConnection('offline');
  await launchInSettings();
  expect(await screen.findByText('Ready for offline: 1 of 4')).toBeOnTheScreen();
});

test('a build without a map does not count the tiles', async () => {
  services.network.setConnection('offline');
  services.map = { ...services.map, isAvailable: false };
  await launchInSettings();
  expect(await screen.findByText('Ready for offline: 1 of 3')).toBeOnTheScreen();
});

test('media, tiles and forecast make the phone ready, also after an offline restart', async () => {
  await launchInSettings();
  await pressControl('Download media');
  await pressControl('Download map');
  await screen.findByText('Ready for offline');
  services.network.setConnection('offline');
  await restartApp(services);
  await pressControl('Settings');
  expect(await screen.findByText('Ready for offline')).toBeOnTheScreen();
});

test('a forecast that failed can be requested again', async () => {
  host.setFaults([{ type: 'refuse', pathPrefix: '/v1/forecast', count: 1 }]);
  await launchInSettings();
  await pressControl(/get the forecast/);
  expect(await screen.findByLabelText('Forecast: ready')).toBeOnTheScreen();
});
