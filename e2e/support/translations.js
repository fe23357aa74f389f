import { readFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit/object';
import { createInstance } from 'i18next';

// src/app/translations.js imports JSON in a way that only Metro and Jest accept.
const DIRECTORIES_BY_NAMESPACE = {
  app: 'app',
  audio: 'media/audio',
  backup: 'backup',
  common: 'shared/i18n',
  cruises: 'cruises',
  favourites: 'favourites',
  gallery: 'media/gallery',
  home: 'home',
  map: 'map',
  mediaPack: 'media/pack',
  onboarding: 'onboarding',
  pois: 'pois',
  quests: 'quests',
  routeTracking: 'routeTracking',
  settings: 'settings',
  trails: 'trails',
  weather: 'weather',
};

/** Returns the app's `t` for `language`. It throws on a missing key, and omits a missing value. */
export function createTranslator(language) {
  const namespaces = mapValues(DIRECTORIES_BY_NAMESPACE, (directory) =>
    JSON.parse(readFileSync(`src/${directory}/locales/${language}.json`, 'utf8')),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: namespaces },
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: false },
    missingInterpolationHandler: () => '',
    parseMissingKeyHandler(key) {
      throw new Error(`Translation "${key}" is missing in "${language}".`);
    },
  });
  return i18n.t;
}
