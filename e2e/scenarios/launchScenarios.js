import { mapValues } from 'es-toolkit/object';
import { readShippedContent } from '../../tests/support/shippedContent.js';
import { matchPart } from '../support/appDriver.js';
import { DISK_FULL_MESSAGE, openFeaturedPoi } from './steps.js';

const RECORD_QUERY = { fileName: 'content.db', sqlPart: 'SELECT record FROM pois' };
const LIST_QUERY = { fileName: 'content.db', sqlPart: 'AS summaries' };
const CATALOG_QUERY = { fileName: 'content.db', sqlPart: 'AS cruises' };

function createCatalogRowWithoutCruises() {
  const { meta, categories, municipalities } = readShippedContent();
  const catalog = { meta, categories, municipalities, cruises: [] };
  return mapValues(catalog, (value) => JSON.stringify(value));
}

/** The dev entry installs the content again when this digest does not match it. */
async function reinstallContent(app, fault) {
  await app.setDatabaseFault({ fileName: 'content.db', sqlPart: 'BEGIN', ...fault });
  await app.page.evaluate(() => localStorage.setItem('dev.contentDigest', 'outdated'));
  await app.restart();
}

export const LAUNCH_SCENARIOS = [
  {
    name: 'first-run',
    appOptions: { isOnboarded: false, connection: 'wifi' },
    async run(app) {
      const { t } = app;
      await app.waitForText(t('onboarding:guide.installed'));
      await app.captureScrolling('welcome');
      await app.callFake('network', 'setConnection', 'offline');
      await app.captureScrolling('welcome, offline');
      await app.press(t('onboarding:skip'));
      await app.waitForText(t('home:startHere.title'));
      await app.captureScrolling('home of a new user, offline');
    },
  },
  {
    name: 'recovery',
    expectedError: /TypeError/,
    async run(app) {
      const { t } = app;
      await reinstallContent(app, { isBlocking: true });
      await app.waitForText(t('app:install.progress'));
      await app.capture('installing');
      await app.setDatabaseFault({
        fileName: 'content.db',
        errorMessage: DISK_FULL_MESSAGE,
        sqlPart: 'BEGIN',
      });
      await app.waitForText(t('app:install.failed'));
      await app.capture('install failed');

      await app.setDatabaseFault({ fileName: 'user.db', errorMessage: 'file is not a database' });
      await app.press(t('common:retry'));
      await app.waitForText(t('app:damagedData.title'));
      await app.capture('damaged data');
      await app.press(t('app:damagedData.later'));
      await app.press(matchPart(t('favourites:title')));
      await app.capture('favourites, failed');
      await app.goBack();
      await app.openTab('Quests');
      await app.capture('quests without user data');

      await app.openTab('Home');
      await app.setDatabaseFault({ ...RECORD_QUERY, rows: [{ record: '{"id":"incomplete"}' }] });
      await openFeaturedPoi(app);
      await app.waitForText(t('app:crash.title'));
      await app.capture('crash');
    },
  },
  {
    name: 'content-states',
    async run(app) {
      const { t } = app;
      await app.setDatabaseFault({ ...RECORD_QUERY, isBlocking: true });
      await openFeaturedPoi(app);
      await app.capture('place, loading');
      await app.setDatabaseFault({ ...RECORD_QUERY, errorMessage: 'disk I/O error' });
      await app.waitForText(t('common:loadFailed.title'));
      await app.capture('place, failed');
      await app.setDatabaseFault({ ...RECORD_QUERY, rows: [{ record: null }] });
      await app.press(t('common:retry'));
      await app.waitForText(t('common:unavailable.message'));
      await app.capture('place, no longer available');

      for (const [stateName, fault] of Object.entries({
        failed: { errorMessage: 'disk I/O error' },
        empty: { rows: [{ summaries: '[]' }] },
      })) {
        await app.setDatabaseFault({ ...LIST_QUERY, ...fault });
        await app.restart();
        for (const tabName of ['Map', 'Trails', 'Quests']) {
          await app.openTab(tabName);
          await app.capture(`${tabName.toLowerCase()}, ${stateName}`);
        }
      }

      await app.setDatabaseFault({ ...CATALOG_QUERY, rows: [createCatalogRowWithoutCruises()] });
      await app.restart();
      await app.openTab('Cruises');
      await app.capture('cruises, empty');
    },
  },
];
