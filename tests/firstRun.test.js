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

function createNewPhone(options) {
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

test('shows the size of the media pack', async () => {
  const content = readShippedContent();
  content.meta.media_pack_bytes = 34_400_000;
  await launchApp(await createNewPhone({ content }));
  expect(await screen.findByText('34.4 MB to download')).toBeOnTheScreen();
});

test('shows the install, and offers no way on until it ends', async () => {
  const services = await createNewPhone();
  const { readText } = services.bundledContent;
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  services.bundledContent.readText = () => reading.then(readText);
  const launch = launchApp(services);
  await screen.findByRole('progressbar', { name: 'Installing…' });
  expect(screen.getByRole('button', { name: 'Skip for now' })).toBeDisabled();
  finishReading();
  await launch;
});

test('downloads the media and the map, and leads to Home', async () => {
  const runtime = await launchApp(await createNewPhone());
  await pressControl('Download and start');
  await expectHome();
  await expectStatuses(runtime, ['complete', 'downloaded']);
});

test('downloads only what is switched on', async () => {
  const runtime = await launchApp(await createNewPhone());
  await setSwitch('Offline map', false);
  await pressControl('Download and start');
  await expectStatuses(runtime, ['complete', 'missing']);
});

test('skipping downloads nothing', async () => {
  const runtime = await launchApp(await createNewPhone());
  await pressControl('Skip for now');
  await expectHome();
  await expectStatuses(runtime, ['absent', 'missing']);
});

test('is not shown again after a restart', async () => {
  const { services } = await launchApp(await createNewPhone());
  await pressControl('Skip for now');
  await expectHome();
  await restartApp(services);
  await expectHome();
});

test('works offline, and downloads once the phone is online', async () => {
  const runtime = await launchApp(await createNewPhone({ connection: 'offline' }));
  await pressControl('Start, download when online');
  await expectHome();
  runtime.services.network.setConnection('wifi');
  await expectStatuses(runtime, ['complete', 'downloaded']);
});

test('waits for Wi-Fi on mobile data', async () => {
  const runtime = await launchApp(await createNewPhone({ connection: 'cellular' }));
  await pressControl('Start, download on Wi-Fi');
  await expectStatuses(runtime, ['waitingForWifi', 'waitingForWifi']);
});

test('uses mobile data when "Wi-Fi only" is switched off', async () => {
  const runtime = await launchApp(await createNewPhone({ connection: 'cellular' }));
  await setSwitch('Wi-Fi only', false);
  await pressControl('Download and start');
  await expectStatuses(runtime, ['complete', 'downloaded']);
});

test('can change to the other language', async () => {
  await launchApp(await createNewPhone());
  await pressControl('Polski');
  expect(await screen.findByText('Witaj w Steenke')).toBeOnTheScreen();
});
