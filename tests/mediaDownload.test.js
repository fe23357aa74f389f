import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './support/launchApp.js';
import { startTestHost } from './support/testHost.js';
import { createTestServices } from './support/testServices.js';

const KEYS = Array.from({ length: 10 }, (_, index) => `maps/${index}.webp`);
const MEDIA = Object.fromEntries(KEYS.map((key, index) => [key, Buffer.alloc(100_000, index)]));
// Three files have arrived, and each of the four connections hangs on another.
const STALLED_REQUEST_COUNT = 7;

let host;
let services;
let runtime;

beforeEach(async () => {
  host = await startTestHost();
  host.publishMedia(MEDIA);
  services = await createTestServices({ hostUrl: host.url });
  runtime = await launchApp(services);
  await pressControl('Settings');
});

afterEach(() => host.close());

function expectText(text) {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

async function downloadThreeFiles() {
  // The manifest is the first request.
  host.setFaults([{ type: 'hang', pathPrefix: '/media/', skipCount: 4 }]);
  await pressControl('Download media');
  await expectText('Downloading · 0.3 MB of 1 MB');
  await waitFor(() => expect(countFileRequests()).toBe(STALLED_REQUEST_COUNT));
  host.setFaults([]);
}

async function downloadAllFiles() {
  await pressControl('Download media');
  await expectText('Downloaded · 1 MB');
}

function countFileRequests() {
  return host.requests.filter(({ path }) => path.endsWith('.webp')).length;
}

test('a download over a connection that drops twice is there after an offline restart', async () => {
  host.setFaults([{ type: 'drop', pathPrefix: '/media/', skipCount: 3, count: 2 }]);
  await downloadAllFiles();
  services.network.setConnection('offline');
  const { mediaPack } = await restartApp(services);
  await waitFor(() => expect(KEYS.filter((key) => !mediaPack.getUri(key))).toEqual([]));
});

test('a download can be paused and resumed', async () => {
  await downloadThreeFiles();
  await pressControl('Pause media download');
  await expectText('Paused · 0.3 MB of 1 MB');
  await pressControl('Resume media download');
  await expectText('Downloaded · 1 MB');
});

test('with "Wi-Fi only", mobile data at file 3 of 10 pauses until Wi-Fi returns', async () => {
  await downloadThreeFiles();
  services.network.setConnection('cellular');
  await expectText('Waiting for Wi-Fi · 0.3 MB of 1 MB');
  expect(countFileRequests()).toBe(STALLED_REQUEST_COUNT);
  services.network.setConnection('wifi');
  await expectText('Downloaded · 1 MB');
});

test('a download that waits for Wi-Fi can use mobile data', async () => {
  services.network.setConnection('cellular');
  await pressControl('Download media');
  await pressControl('Use mobile data');
  await expectText('Downloaded · 1 MB');
});

test('a download requested offline starts when the phone is online', async () => {
  services.network.setConnection('offline');
  await pressControl('Download media');
  await expectText(/You're offline/);
  services.network.setConnection('wifi');
  await expectText('Downloaded · 1 MB');
});

test("a hotspot's login page is reported", async () => {
  host.setFaults([{ type: 'html' }]);
  await pressControl('Download media');
  await expectText(/you may need to sign in first/);
});

describe('with 0.3 of 1 MB done and 0.2 MB free', () => {
  beforeEach(async () => {
    await downloadThreeFiles();
    await pressControl('Pause media download');
    services.fileSystem.setFreeBytes(200_000);
    await pressControl('Resume media download');
  });

  test('the space required is shown', () => expectText(/^0.7 MB is required/));

  test('the download continues when the visitor returns with space freed', async () => {
    await expectText(/is required/);
    services.appState.setForeground(false);
    services.fileSystem.setFreeBytes();
    services.appState.setForeground(true);
    await expectText('Downloaded · 1 MB');
  });
});

test('"Re-download" fetches every file again', async () => {
  await downloadAllFiles();
  await pressControl('Re-download media');
  await pressControl('Download again');
  await waitFor(() => expect(countFileRequests()).toBe(2 * KEYS.length));
});

test('"Delete" removes the files after a confirmation', async () => {
  await downloadAllFiles();
  await pressControl('Delete media');
  await pressControl('Delete files');
  await waitFor(() => expect(runtime.mediaPack.store.getState().status).toBe('absent'));
  expect(await services.fileSystem.listFiles('media')).toEqual([]);
});

test('the progress bar above the tabs can be hidden', async () => {
  await downloadThreeFiles();
  await pressControl('Back');
  await screen.findByTestId('media-download-bar');
  await pressControl('Hide download progress');
  await waitFor(() => expect(screen.queryByTestId('media-download-bar')).not.toBeOnTheScreen());
});
