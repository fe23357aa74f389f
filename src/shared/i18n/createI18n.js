import 'intl-pluralrules';
import { mapValues } from 'es-toolkit/object/mapValues';
import { createInstance } from 'i18next';
import { LANGUAGES } from '../settings/settingsController.js';

/** `translations` maps each namespace to `{ pl, en }`. The language follows `settings`. */
export function createI18n(translations, settings) {
  const i18n = createInstance();
  i18n.init({
    lng: settings.store.getState().language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        mapValues(translations, (namespace) => namespace[language]),
      ]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
    saveMissing: true,
    missingKeyHandler: (languages, namespace, key) =>
      console.error(`Translation "${namespace}:${key}" is missing in "${i18n.language}".`),
  });
  settings.store.subscribe(({ language }) => {
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
  return i18n;
}
