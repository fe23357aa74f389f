import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage.js';
import { captureWarnings } from '../../../tests/support/captureWarnings.js';
import { createSettingsController } from './settingsController.js';

async function loadSettings({ languageCode = 'en', storedItems }) {
  const settings = createSettingsController({
    keyValueStorage: createFakeKeyValueStorage(storedItems),
    locale: { getLanguageCode: () => languageCode },
  });
  await settings.load();
  return settings.store.getState();
}

test.each([
  ['pl', 'pl'],
  ['de', 'en'],
  [null, 'en'],
])('a phone in language %s starts in %s', async (languageCode, expected) => {
  expect((await loadSettings({ languageCode })).language).toBe(expected);
});

test('an unreadable setting leaves the others as stored', async () => {
  captureWarnings();

  const settings = await loadSettings({
    storedItems: { 'settings.themePreference': '{"dar', 'settings.language': '"pl"' },
  });

  expect(settings).toMatchObject({ themePreference: 'dark', language: 'pl' });
});
