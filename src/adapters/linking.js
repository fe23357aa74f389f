import { Linking, Platform } from 'react-native';

export const linking = {
  openUrl: (url) => Linking.openURL(url),

  /** `page` is 'app' or 'locationServices'. iOS lets an app open only its own page. */
  openSettings(page) {
    return page === 'locationServices' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
