import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

/** The services that are one library call each, and that the dev entry also uses as they are. */
export const systemServices = {
  clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now() },
  createId: () => randomUUID(),
  keyValueStorage: AsyncStorage,
  linking: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
  locale: { getLanguageCode: () => getLocales()[0].languageCode },
};
