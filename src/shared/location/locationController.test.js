import { createStore } from 'zustand/vanilla';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeLocation } from '../../../dev/fakes/location.js';
import { captureWarnings } from '../../../tests/support/captureWarnings.js';
import { createLocationController } from './locationController.js';
import { getLocationStatus } from './locationRules.js';

const POSITION = { lat: 53.97751, lon: 19.61876 };

async function startController(accessMode = 'granted') {
  const clock = createFakeClock();
  const location = createFakeLocation(clock, { accessMode });
  const device = { store: createStore(() => ({ isForeground: true })) };
  const controller = createLocationController({ location, clock }, device);
  await controller.start();
  const getStatus = () => getLocationStatus(controller.store.getState());
  return { clock, location, device, controller, getStatus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('two consumers share one watch', async () => {
  const { controller, location } = await startController();

  controller.acquireWatch();
  controller.acquireWatch();

  expect(location.getWatchCount()).toBe(1);
});

test('the watch stops when its last consumer releases it', async () => {
  const { controller, location } = await startController();

  controller.acquireWatch()();

  expect(location.getWatchCount()).toBe(0);
});

test('the watch stops in the background and resumes in the foreground', async () => {
  const { controller, location, device } = await startController();
  controller.acquireWatch();

  device.store.setState({ isForeground: false });
  const backgroundWatchCount = location.getWatchCount();
  device.store.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect([backgroundWatchCount, location.getWatchCount()]).toEqual([0, 1]);
});

test('a watch never asks for permission', async () => {
  const { controller, getStatus } = await startController('undetermined');

  controller.acquireWatch();

  expect(getStatus()).toBe('undetermined');
});

test('a cached fix from 20 minutes ago is ignored', async () => {
  const { controller, location, clock, getStatus } = await startController();
  controller.acquireWatch();

  location.setPosition({ ...POSITION, timestamp: clock.getTime() - 20 * 60_000 });

  expect(getStatus()).toBe('searching');
});

test('a fix expires after 30 s without another', async () => {
  const { controller, location, getStatus } = await startController();
  controller.acquireWatch();
  await jest.advanceTimersByTimeAsync(0);
  location.setPosition(POSITION);

  await jest.advanceTimersByTimeAsync(29_000);
  const earlierStatus = getStatus();
  await jest.advanceTimersByTimeAsync(1000);

  expect([earlierStatus, getStatus()]).toEqual(['ready', 'searching']);
});

test('switching location services on without leaving the app starts the watch', async () => {
  const { controller, location } = await startController('off');
  controller.acquireWatch();

  location.setAccessMode('granted');
  await jest.advanceTimersByTimeAsync(5000);

  expect(location.getWatchCount()).toBe(1);
});

test('the access poll continues after a failed read', async () => {
  captureWarnings();
  const { controller, location, getStatus } = await startController('off');
  jest.spyOn(location, 'getAccess').mockRejectedValueOnce(new Error('Provider is unavailable'));
  controller.acquireWatch();

  location.setAccessMode('granted');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getStatus()).toBe('searching');
});
