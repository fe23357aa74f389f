import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressControl, restartApp } from './support/launchApp.js';
import { createTestServices } from './support/testServices.js';

const DOWNLOADED = /^Downloaded · 46\sMB/;

async function startDownload({ connection = 'wifi', behavior = 'succeed' } = {}) {
  const services = await createTestServices({ connection });
  services.map.tilePack.setBehavior(behavior);
  await launchApp(services);
  await pressControl('Settings');
  await pressControl('Download map');
  return services;
}

test('a downloaded map is detailed offline after a restart', async () => {
  const services = await startDownload();
  await screen.findByText(DOWNLOADED);

  services.network.setConnection('offline');
  await restartApp(services);
  await openTab('Map');

  expect(await screen.findByTestId('map-detailed')).toBeOnTheScreen();
});

test('on mobile data the download says why it waits, and runs on Wi-Fi', async () => {
  const services = await startDownload({ connection: 'cellular' });
  await screen.findByText(/^Waiting for Wi-Fi/);

  services.network.setConnection('wifi');

  expect(await screen.findByText(DOWNLOADED)).toBeOnTheScreen();
});

test('a failed download can be tried again', async () => {
  const services = await startDownload({ behavior: 'fail' });
  await screen.findByText(/^The download stopped/);

  services.map.tilePack.setBehavior('succeed');
  await pressControl('Try again to download the map');

  expect(await screen.findByText(DOWNLOADED)).toBeOnTheScreen();
});

test('deleting asks first, and then offers the download again', async () => {
  const services = await startDownload();
  await pressControl('Delete map');
  await pressControl('Delete offline map');

  await screen.findByRole('button', { name: 'Download map' });
  expect(await services.map.tilePack.getStatus()).toBeNull();
});
