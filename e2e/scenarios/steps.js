import { readShippedContent } from '../../tests/support/shippedContent.js';
import { matchPart } from '../support/appDriver.js';

export const BACKUP_PATH = 'tests/fixtures/backup-v1.json';
export const DISK_FULL_MESSAGE = 'database or disk is full';

const content = readShippedContent();

export function getRecord(collectionName, id) {
  return content[collectionName].find((record) => record.id === id);
}

const LIST_SCREENS = {
  trails: { tabName: 'Trails', titleField: 'name' },
  cruises: { tabName: 'Cruises', titleField: 'title' },
  quests: { tabName: 'Quests', titleField: 'title' },
};

/** Opens a trail, cruise or quest from its list, which may have to scroll to draw it. */
export async function openRecord(app, collectionName, id) {
  const { tabName, titleField } = LIST_SCREENS[collectionName];
  const name = matchPart(app.localize(getRecord(collectionName, id), titleField));
  await app.openTab(tabName);
  await app.scrollListTo(name);
  await app.press(name);
}

export function openFeaturedPoi(app) {
  return app.press(matchPart(app.t('home:startHere.title')));
}

/** Searches the map for a place, and opens its sheet. */
export async function selectPoi(app, id) {
  const title = app.localize(getRecord('pois', id), 'title');
  await app.fill(app.t('map:search.label'), title, 'searchbox');
  await app.page.getByTestId(`result-${id}`).click();
}

export async function chooseFile(app, buttonName, file) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await chooserPromise).setFiles(file);
}

/** Restores favourites, notes, teams and games from Home, and returns there. */
export async function restoreUserData(app) {
  const { t } = app;
  await app.press(t('settings:title'));
  await app.press(matchPart(t('backup:restore.title')));
  await chooseFile(app, t('backup:chooseFile'), BACKUP_PATH);
  await app.press(t('backup:preview.confirm'));
  await app.press(t('backup:done'));
  await app.goBack();
}

/** Repeats the fix, because the tracker does not trust a single one. */
export async function moveTo(app, { lat, lon }) {
  for (let fixCount = 0; fixCount < 3; fixCount += 1) {
    await app.callFake('location', 'setPosition', { lat, lon });
  }
}
