import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

export const LANGUAGES = ['pl', 'en'];
export const THEME_PREFERENCES = ['dark', 'light', 'system'];

const SETTING_SCHEMAS = {
  language: v.picklist(LANGUAGES),
  themePreference: v.picklist(THEME_PREFERENCES),
  isOnboarded: v.boolean(),
  isWifiOnly: v.boolean(),
  lastMunicipalityId: v.nullable(v.string()),
};

function getDefaultSettings(locale) {
  return {
    language: locale.getLanguageCode() === 'pl' ? 'pl' : 'en',
    themePreference: 'dark',
    isOnboarded: false,
    isWifiOnly: true,
    lastMunicipalityId: null,
  };
}

function getStorageKey(name) {
  return `settings.${name}`;
}

/** Each setting has its own storage key, so an unreadable value affects no other setting. */
export function createSettingsController({ keyValueStorage, locale }) {
  const store = createStore(() => getDefaultSettings(locale));

  async function loadSetting(name) {
    try {
      const text = await keyValueStorage.getItem(getStorageKey(name));
      if (text !== null) {
        store.setState({ [name]: v.parse(SETTING_SCHEMAS[name], JSON.parse(text)) });
      }
    } catch (error) {
      console.warn(`Setting "${name}" is unreadable; using its default value.`, error);
    }
  }

  return {
    store,

    async load() {
      await Promise.all(Object.keys(SETTING_SCHEMAS).map(loadSetting));
    },

    /** Applies `value` at once, and rejects if it cannot be stored for the next launch. */
    async saveSetting(name, value) {
      store.setState({ [name]: value });
      await keyValueStorage.setItem(getStorageKey(name), JSON.stringify(value));
    },
  };
}
