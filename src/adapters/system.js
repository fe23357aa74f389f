import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { linking } from './linking.js';

/** The services that are one library call each, and that the dev entry also uses as they are. */
export const systemServices = {
  clock: { getTime: () => Date.now(), getMonotonicTime: () => performance.now() },
  createId: () => randomUUID(),
  keyValueStorage: AsyncStorage,
  linking,
  locale: { getLanguageCode: () => getLocales()[0].languageCode },
};
