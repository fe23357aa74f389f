import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchHeadingAsync: jest.fn(async () => ({ remove: jest.fn() })),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

test.each([
  [{ android: { accuracy: 'coarse' } }, true],
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
])('whether granted permission %j is approximate is %s', async (details, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });

  expect(await location.getAccess()).toMatchObject({ isApproximate: expected });
});

test('reports that location services are off', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await location.getAccess()).toMatchObject({ areServicesEnabled: false });
});

test('asks for fixes without movement, and for no settings dialog', () => {
  location.watchPosition(jest.fn(), jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toEqual({
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test('a watch that is stopped before it starts is removed', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValueOnce(subscription);

  location.watchPosition(jest.fn(), jest.fn())();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalled();
});

test('a watch that cannot start reports an error', async () => {
  const onError = jest.fn();
  Location.watchPositionAsync.mockRejectedValueOnce(new Error('Not authorized'));

  location.watchPosition(jest.fn(), onError);
  await flushPromises();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('the magnetic heading stands in for an unknown true heading', () => {
  const onHeading = jest.fn();
  location.watchHeading(onHeading, jest.fn());

  Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading: -1, magHeading: 42 });

  expect(onHeading).toHaveBeenCalledWith(42);
});
