import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressControl, restartApp } from './support/launchApp.js';
import { readShippedContent } from './support/shippedContent.js';
import { startTestHost } from './support/testHost.js';
import { createTestServices } from './support/testServices.js';

const INSTALLED_VERSION = readShippedContent().meta.version;
const NEW_TITLE = 'Buczyniec, renamed';
const SIX_HOURS_MS = 6 * 60 * 60 * 1000;

let host;
let update;

beforeEach(async () => {
  host = await startTestHost();
  update = readShippedContent();
  update.meta.version += 1;
  update.pois.find(({ id }) => id === 'buczyniec-plane').title_en = NEW_TITLE;
  publishContent(update);
});

afterEach(() => host.close());

function publishContent(content) {
  host.writeFile('version.json', JSON.stringify(content.meta));
  host.writeFile('content.json', JSON.stringify(content));
}

async function launchWithHost(connection) {
  return launchApp(await createTestServices({ hostUrl: host.url, connection }));
}

function expectUpdateStatus(runtime, status) {
  return waitFor(() => expect(runtime.contentUpdate.store.getState().status).toBe(status));
}

function getVersion(runtime) {
  return runtime.content.store.getState().catalog.meta.version;
}

function listRequestPaths(pattern) {
  return host.requests.map(({ path }) => path).filter((path) => pattern.test(path));
}

test('an open screen shows the update once the phone is online', async () => {
  const { services } = await launchWithHost('offline');
  await pressControl(/Start here/);
  services.network.setConnection('wifi');
  expect(await screen.findByRole('heading', { name: NEW_TITLE })).toBeOnTheScreen();
});

test('an update survives a restart', async () => {
  const runtime = await launchWithHost();
  await expectUpdateStatus(runtime, 'updated');
  runtime.services.network.setConnection('offline');
  expect(getVersion(await restartApp(runtime.services))).toBe(INSTALLED_VERSION + 1);
});

test('a host that never answers does not delay the launch', async () => {
  host.setFaults([{ type: 'hang' }]);
  const runtime = await launchWithHost();
  await screen.findByRole('button', { name: /Start here/ });
  expect(runtime.contentUpdate.store.getState().status).toBe('checking');
});

test.each([
  ['current', { version: INSTALLED_VERSION }],
  ['unsupported', { schema_version: 99 }],
])('content that is %s is not downloaded', async (status, meta) => {
  host.writeFile('version.json', JSON.stringify({ ...update.meta, ...meta }));
  await expectUpdateStatus(await launchWithHost(), status);
  expect(listRequestPaths(/content/)).toEqual([]);
});

test.each([
  ['a refusal', () => host.setFaults([{ type: 'refuse' }])],
  ['HTML with status 200', () => host.setFaults([{ type: 'html' }])],
  ['a dropped connection', () => host.setFaults([{ type: 'drop', pathPrefix: '/content.json' }])],
  ['a truncated file', () => host.writeFile('content.json', JSON.stringify(update).slice(0, -9))],
  ['an invalid record', () => publishContent({ ...update, quests: [{ id: 'incomplete' }] })],
  ['a file over 20 MB', () => publishContent({ ...update, padding: 'x'.repeat(20_000_000) })],
  ['a stale file', () => host.writeFile('content.json', JSON.stringify(readShippedContent()))],
])('%s leaves the installed content as it was', async (_description, injectFault) => {
  injectFault();
  const runtime = await launchWithHost();
  await expectUpdateStatus(runtime, 'failed');
  runtime.services.network.setConnection('offline');
  expect(getVersion(await restartApp(runtime.services))).toBe(INSTALLED_VERSION);
});

test('Settings shows a failed check and can repeat it', async () => {
  host.setFaults([{ type: 'refuse', pathPrefix: '/version.json', count: 1 }]);
  await launchWithHost();
  await pressControl('Settings');
  await pressControl(/Couldn't update/);
  expect(await screen.findByText(/Updated to the edition/)).toBeOnTheScreen();
});

test('an app that stays in memory checks again after six hours', async () => {
  publishContent(readShippedContent());
  const runtime = await launchWithHost();
  await expectUpdateStatus(runtime, 'current');
  publishContent(update);
  runtime.services.clock.advanceTime(SIX_HOURS_MS);
  runtime.services.appState.setForeground(true);
  await expectUpdateStatus(runtime, 'updated');
});

test('an installed media pack then fetches only what changed', async () => {
  publishContent(readShippedContent());
  host.publishMedia({ 'maps/kept.webp': 'kept', 'maps/changed.webp': 'old' });
  const runtime = await launchWithHost();
  await runtime.mediaPack.download();
  await waitFor(() => expect(runtime.mediaPack.store.getState().status).toBe('complete'));
  await expectUpdateStatus(runtime, 'current');

  publishContent(update);
  const [, changedFile] = host.publishMedia({
    'maps/kept.webp': 'kept',
    'maps/changed.webp': 'new',
  });
  host.requests.length = 0;
  await runtime.contentUpdate.checkForUpdate();
  await waitFor(() =>
    expect(runtime.mediaPack.getUri('maps/changed.webp')).toContain(changedFile.md5),
  );
  expect(listRequestPaths(/webp$/)).toEqual([`/${changedFile.path}`]);
});

test('Settings dates an edition by the calendar day on the canal, as Home does', async () => {
  update.meta.published_at = '2027-05-31T22:30:00Z';
  publishContent(update);
  await expectUpdateStatus(await launchWithHost(), 'updated');

  await pressControl('Settings');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.getByText(/1 June 2027/)).toBeOnTheScreen();
});
