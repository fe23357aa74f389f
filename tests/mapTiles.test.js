import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeMap } from '../dev/fakes/map/fakeMap.js';
import { launchApp, openTab, pressControl, restartApp } from './support/launchApp.js';
import { MISSING_TILES_TEXT, openMap } from './support/mapSteps.js';
import { readShippedContent } from './support/shippedContent.js';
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
  await screen.findByText(/^“Wi-Fi only” is on. The map/);

  services.network.setConnection('wifi');

  expect(await screen.findByText(DOWNLOADED)).toBeOnTheScreen();
});

test('a download that waits for Wi-Fi can use mobile data', async () => {
  await startDownload({ connection: 'cellular' });

  await pressControl('Use mobile data for the map');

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

describe('the Map tab', () => {
  function createFailingMap(failingBaseLayers) {
    return { MapView: createFakeMap({ failingBaseLayers }).MapView };
  }

  test('online, the map is detailed and has no banner', async () => {
    await openMap({ connection: 'cellular' });

    expect(await screen.findByTestId('map-detailed')).toBeOnTheScreen();
    expect(screen.queryByText(MISSING_TILES_TEXT)).not.toBeOnTheScreen();
  });

  test('downloaded tiles give the detailed map offline', async () => {
    const { services, runtime } = await openMap({ connection: 'wifi' });
    runtime.tilePack.download();
    await waitFor(() => expect(runtime.tilePack.store.getState().status).toBe('downloaded'));
    await act(async () => services.network.setConnection('offline'));

    expect(screen.getByTestId('map-detailed')).toBeOnTheScreen();
  });

  test('a pack that completes with 0 of 0 resources leaves the banner', async () => {
    const { services, runtime } = await openMap({ connection: 'wifi' });
    services.map.tilePack.setBehavior('empty');
    runtime.tilePack.download();
    await waitFor(async () => expect(await services.map.tilePack.getStatus()).not.toBeNull());
    services.network.setConnection('offline');

    expect(await screen.findByText(MISSING_TILES_TEXT)).toBeOnTheScreen();
  });

  test('a detailed map that fails is replaced by the overview', async () => {
    await openMap({ connection: 'wifi', map: createFailingMap(['detailed']) });

    expect(await screen.findByTestId('map-overview')).toBeOnTheScreen();
  });

  test.each([
    ['a failed map', createFailingMap(['overview'])],
    ['no token', { isAvailable: false, MapView: null, tilePack: null }],
  ])('with %s, only the list is shown', async (_name, map) => {
    await openMap({ map });

    expect(await screen.findByText(`${readShippedContent().pois.length} places`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Show map' })).not.toBeOnTheScreen();
  });
});
