import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './support/launchApp.js';
import { readShippedContent } from './support/shippedContent.js';
import { startTestHost } from './support/testHost.js';
import { createTestServices } from './support/testServices.js';

let host;

beforeEach(async () => {
  host = await startTestHost();
  host.publishMedia({ 'maps/lock.webp': 'map' });
});

afterEach(() => host.close());

function createFirstRunServices(options) {
  return createTestServices({ hostUrl: host.url, isOnboarded: false, ...options });
}

// Testing Library finds a switch by role only on iOS.
async function setSwitch(label, value) {
  const control = await screen.findByLabelText(label);
  fireEvent(control, 'valueChange', value);
}

function expectHome() {
  return waitFor(() => expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen());
}

function expectStatuses({ mediaPack, tilePack }, expectedStatuses) {
  const getStatuses = () => [mediaPack, tilePack].map(({ store }) => store.getState().status);
  return waitFor(() => expect(getStatuses()).toEqual(expectedStatuses));
}

test('the welcome screen shows the size of the media pack', async () => {
  const content = readShippedContent();
  content.meta.media_pack_bytes = 34_400_000;
  await launchApp(await createFirstRunServices({ content }));
  expect(await screen.findByText('34.4 MB to download')).toBeOnTheScreen();
});

test('the welcome screen cannot be left while the content installs', async () => {
  const services = await createFirstRunServices();
  const { readText } = services.bundledContent;
  let finishReading;
  const readingPromise = new Promise((resolve) => {
    finishReading = resolve;
  });
  services.bundledContent.readText = () => readingPromise.then(readText);
  const launchPromise = launchApp(services);
  await screen.findByRole('progressbar', { name: 'Installing…' });
  expect(screen.getByRole('button', { name: 'Skip for now' })).toBeDisabled();
  finishReading();
  await launchPromise;
});

test('"Download and start" downloads the media and the map, and opens Home', async () => {
  const runtime = await launchApp(await createFirstRunServices());
  await pressControl('Download and start');
  await expectHome();
  await expectStatuses(runtime, ['complete', 'downloaded']);
});

test('a pack that is switched off is not downloaded', async () => {
  const runtime = await launchApp(await createFirstRunServices());
  await setSwitch('Offline map', false);
  await pressControl('Download and start');
  await expectStatuses(runtime, ['complete', 'missing']);
});

test('skipping downloads nothing', async () => {
  const runtime = await launchApp(await createFirstRunServices());
  await pressControl('Skip for now');
  await expectHome();
  await expectStatuses(runtime, ['absent', 'missing']);
});

test('the welcome screen is not shown again after a restart', async () => {
  const { services } = await launchApp(await createFirstRunServices());
  await pressControl('Skip for now');
  await expectHome();
  await restartApp(services);
  await expectHome();
});

test('an offline first run downloads once the phone is online', async () => {
  const runtime = await launchApp(await createFirstRunServices({ connection: 'offline' }));
  await pressControl('Start, download when online');
  await expectHome();
  runtime.services.network.setConnection('wifi');
  await expectStatuses(runtime, ['complete', 'downloaded']);
});

test('on mobile data, the downloads wait for Wi-Fi', async () => {
  const runtime = await launchApp(await createFirstRunServices({ connection: 'cellular' }));
  await pressControl('Start, download on Wi-Fi');
  await expectStatuses(runtime, ['waitingForWifi', 'waitingForWifi']);
});

test('the downloads use mobile data when "Wi-Fi only" is switched off', async () => {
  const runtime = await launchApp(await createFirstRunServices({ connection: 'cellular' }));
  await setSwitch('Wi-Fi only', false);
  await pressControl('Download and start');
  await expectStatuses(runtime, ['complete', 'downloaded']);
});

test('the welcome screen can change the language', async () => {
  await launchApp(await createFirstRunServices());
  await pressControl('Polski');
  expect(await screen.findByText('Witaj w Steenke')).toBeOnTheScreen();
});
