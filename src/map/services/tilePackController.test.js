import { createStore } from 'zustand/vanilla';
import { createFakeTilePack } from '../../../dev/fakes/map/fakeTilePack.js';
import { createTilePackController } from './tilePackController.js';

const STEP_MS = 100;
const MOBILE_DATA = { isOnline: true, isWifi: false };

let keyValueStorage, tilePack, device, settings;

beforeEach(() => {
  jest.useFakeTimers();
  const values = new Map();
  keyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
  tilePack = createFakeTilePack({ storage: keyValueStorage, stepMs: STEP_MS });
  device = { store: createStore(() => ({ isOnline: true, isWifi: true, isForeground: true })) };
  settings = { store: createStore(() => ({ isWifiOnly: true })) };
});

async function startController(map = { isAvailable: true, tilePack }) {
  const controller = createTilePackController({
    services: { map, keyValueStorage },
    device,
    settings,
  });
  await controller.start();
  return controller;
}

const advanceSteps = (stepCount) => jest.advanceTimersByTimeAsync(stepCount * STEP_MS);

async function downloadSteps(stepCount, behavior = 'succeed') {
  const controller = await startController();
  tilePack.setBehavior(behavior);
  controller.download();
  await advanceSteps(stepCount);
  return controller;
}

async function restartController(controller) {
  controller.stop();
  await advanceSteps(0);
  return startController();
}

function expectState(controller, expectedState) {
  expect(controller.store.getState()).toMatchObject(expectedState);
}

test('calls nothing without a map', async () => {
  const controller = await startController({ isAvailable: false, tilePack: null });
  controller.download();
  expectState(controller, { status: 'unavailable' });
});

test('reports progress', async () => {
  expectState(await downloadSteps(10), { status: 'downloading', progress: 0.25 });
});

test('finds a complete pack again at launch', async () => {
  expectState(await restartController(await downloadSteps(40)), { status: 'downloaded' });
});

test('continues an interrupted download at launch', async () => {
  const controller = await restartController(await downloadSteps(30));
  await advanceSteps(10);
  expectState(controller, { status: 'downloaded' });
});

test('a download that the user paused stays paused at launch', async () => {
  const controller = await downloadSteps(10);
  controller.pause();
  expectState(await restartController(controller), { status: 'paused', progress: 0.25 });
});

test('a pack of 0 of 0 resources fails', async () => {
  expectState(await downloadSteps(310, 'empty'), { status: 'failed' });
});

test('a pack of 0 of 0 resources is missing at launch', async () => {
  const controller = await downloadSteps(1, 'empty');
  controller.pause();
  expectState(await restartController(controller), { status: 'missing' });
});

test('fails after 30 s without progress', async () => {
  const controller = await downloadSteps(319, 'stall');
  expectState(controller, { status: 'downloading' });
  await advanceSteps(2);
  expectState(controller, { status: 'failed' });
});

test('a retry continues a failed download', async () => {
  const controller = await downloadSteps(21, 'fail');
  expectState(controller, { status: 'failed', progress: 0.5 });
  tilePack.setBehavior('succeed');
  controller.download();
  await advanceSteps(20);
  expectState(controller, { status: 'downloaded' });
});

test.each([
  [MOBILE_DATA, 'waitingForWifi'],
  [{ isOnline: false, isWifi: false }, 'waitingForNetwork'],
  [{ isForeground: false }, 'paused'],
])('stops on %j as %s', async (deviceState, status) => {
  const controller = await downloadSteps(10);
  device.store.setState(deviceState);
  await advanceSteps(400);
  expectState(controller, { status });
  expect(await tilePack.getStatus()).toMatchObject({ completedCount: 10 });
});

test('resumes when Wi-Fi returns', async () => {
  const controller = await downloadSteps(10);
  device.store.setState(MOBILE_DATA);
  device.store.setState({ isWifi: true });
  await advanceSteps(30);
  expectState(controller, { status: 'downloaded' });
});

test('uses mobile data once "Wi-Fi only" is off', async () => {
  device.store.setState(MOBILE_DATA);
  const controller = await downloadSteps(10);
  settings.store.setState({ isWifiOnly: false });
  await advanceSteps(40);
  expectState(controller, { status: 'downloaded' });
});

test('deleting during a download ends it', async () => {
  const controller = await downloadSteps(10);
  await controller.remove();
  await advanceSteps(40);
  expectState(await restartController(controller), { status: 'missing', progress: 0 });
});
