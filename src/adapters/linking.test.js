import { Linking, Platform } from 'react-native';
import { linking } from './linking.js';

beforeEach(() => jest.clearAllMocks());

test("the page 'app' is the app's own settings", () => {
  linking.openSettings('app');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the page 'locationServices' is the system's location switch on Android only", () => {
  linking.openSettings('locationServices');

  expect(Linking.sendIntent.mock.calls).toEqual(
    Platform.OS === 'android' ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : [],
  );
});
