import { screen, waitFor } from '@testing-library/react-native';
import { captureWarnings } from './support/captureWarnings.js';
import {
  expectTextToDisappear,
  launchApp,
  openSettings,
  openTab,
  pressControl,
  restartApp,
} from './support/launchApp.js';
import { BUCZYNIEC_QUEST } from './support/shippedContent.js';
import { startRuntime } from './support/startRuntime.js';
import { createTestServices } from './support/testServices.js';
import {
  buildNote,
  buildRecords,
  buildSampleRecords,
  dumpTables,
  dumpUserTables,
  storeForecast,
  storeRecords,
} from './support/userRecords.js';

/** Resolves with the services of a phone that has a record in every table. */
async function createServicesWithRecords() {
  const services = await createTestServices();
  const { userDatabase, settings, stop } = await startRuntime(services);
  await storeRecords(userDatabase, buildSampleRecords());
  await storeForecast(userDatabase, services.clock.getTime());
  await settings.saveSetting('lastMunicipalityId', 'ostroda');
  await settings.saveSetting('themePreference', 'light');
  stop();
  return services;
}

async function confirmClearing() {
  await pressControl(/Clear my data/);
  await pressControl('Clear data');
}

async function clearFromSettings() {
  await openSettings();
  await confirmClearing();
  await screen.findByText('Your data has been cleared');
}

async function listUserRows(userDatabase) {
  return Object.values(await dumpUserTables(userDatabase)).flat();
}

// If this fails, add a row to createServicesWithRecords; acceptance 12 then needs the table in USER_TABLES.
test('the fixture of these tests has a row in every table', async () => {
  const { userDatabase } = await launchApp(await createServicesWithRecords());

  const rowsByTable = await dumpUserTables(userDatabase);

  expect(Object.keys(rowsByTable).filter((name) => rowsByTable[name].length === 0)).toEqual([]);
});

test('acceptance 12: all user records are gone, and the content remains', async () => {
  const services = await createServicesWithRecords();
  const { content } = await launchApp(services);
  const expectedContent = await dumpTables(content);

  await clearFromSettings();
  const restartedRuntime = await restartApp(services);

  expect(await listUserRows(restartedRuntime.userDatabase)).toEqual([]);
  expect(restartedRuntime.settings.store.getState()).toMatchObject({
    lastMunicipalityId: null,
    themePreference: 'light',
    isOnboarded: true,
  });
  expect(await dumpTables(restartedRuntime.content)).toEqual(expectedContent);
});

test('a screen that was already open shows that the records are gone', async () => {
  await launchApp(await createServicesWithRecords());
  await screen.findByText('1 saved');
  await screen.findByText(/21.°C in Ostróda/);
  await screen.findAllByText(/Blue/);

  await clearFromSettings();
  await pressControl('Back');

  await screen.findByText('7-day forecast');
  await expectTextToDisappear('1 saved');
  await expectTextToDisappear(/Blue/);
});

test('results that are open in another tab say that the game was deleted', async () => {
  await launchApp(await createServicesWithRecords());
  await openTab('Quests');
  await pressControl(/Best: \d+/);
  await pressControl('Leaderboard');
  await pressControl(/^Rank 1, Blue/);
  await screen.findByText(BUCZYNIEC_QUEST.ending_en.split('\n')[0]);

  await clearFromSettings();
  await openTab('Quests');

  expect(await screen.findByText('This game was deleted')).toBeOnTheScreen();
});

test('cancelling the question keeps every record', async () => {
  const { userDatabase } = await launchApp(await createServicesWithRecords());
  const expectedRows = await listUserRows(userDatabase);
  await openSettings();

  await pressControl(/Clear my data/);
  await pressControl('Cancel');

  await expectTextToDisappear('Clear data');
  expect(await listUserRows(userDatabase)).toEqual(expectedRows);
});

test('clearing ends the running attempt and Follow', async () => {
  const { questSession, routeTracking } = await launchApp(await createServicesWithRecords());
  await questSession.openAttempt('paused');
  await routeTracking.openSession({ routeType: 'trails', routeId: 'buczyniec-walk' });

  await clearFromSettings();

  expect(questSession.store.getState().attempt).toBeNull();
  expect(routeTracking.store.getState().routeKey).toBeNull();
});

test('clearing withdraws the offer to undo an earlier deletion', async () => {
  await launchApp(await createServicesWithRecords());
  await pressControl(/Favourites/);
  await pressControl(/Remove from favourites/);
  await screen.findByText('Undo');
  await pressControl('Back');

  await clearFromSettings();

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a failed clearing says so, and keeps the last municipality without a restart', async () => {
  const { services, settings } = await launchApp(await createServicesWithRecords());
  await openSettings();
  services.sqlite.failStatements('DELETE FROM teams');

  await confirmClearing();

  await screen.findByText("Couldn't clear your data. It is all still here.");
  expect(settings.store.getState().lastMunicipalityId).toBe('ostroda');
});

test('after a failed clearing Home still shows the cached forecast', async () => {
  const { services } = await launchApp(await createServicesWithRecords());
  await openSettings();
  services.sqlite.failStatements('DELETE FROM teams');

  await confirmClearing();
  await screen.findByText(/Couldn't clear your data/);
  await pressControl('Back');

  expect(await screen.findByText(/21.°C in Ostróda/)).toBeOnTheScreen();
});

describe('with an undo log that could not be removed', () => {
  async function launchWithoutLogRemoval() {
    captureWarnings();
    const services = await createServicesWithRecords();
    const { removeItem } = services.keyValueStorage;
    let isRemovalFailing = true;
    services.keyValueStorage.removeItem = (key) =>
      isRemovalFailing && key === 'dataClearing.undoLog'
        ? Promise.reject(new Error('disk I/O error'))
        : removeItem(key);

    async function restartAndRecover() {
      isRemovalFailing = false;
      services.sqlite.setStatementListener(null);
      const runtime = await restartApp(services);
      await waitFor(async () =>
        expect(await services.keyValueStorage.getItem('dataClearing.undoLog')).toBeNull(),
      );
      return runtime;
    }

    return { ...(await launchApp(services)), restartAndRecover };
  }

  test('a record made after the clearing survives the next launch', async () => {
    const { dataClearing, userDatabase, restartAndRecover } = await launchWithoutLogRemoval();
    await dataClearing.clearUserData();
    await storeRecords(userDatabase, buildRecords({ notes: [buildNote('Written later')] }));

    const runtime = await restartAndRecover();

    expect(await listUserRows(runtime.userDatabase)).toEqual([buildNote('Written later')]);
  });

  test('a municipality chosen after a failed clearing survives the next launch', async () => {
    const { dataClearing, services, settings, restartAndRecover } = await launchWithoutLogRemoval();
    services.sqlite.failStatements('DELETE FROM teams');
    await expect(dataClearing.clearUserData()).rejects.toThrow('disk I/O error');
    await settings.saveSetting('lastMunicipalityId', 'paslek');

    const runtime = await restartAndRecover();

    expect(runtime.settings.store.getState().lastMunicipalityId).toBe('paslek');
  });
});

test('a launch after a completed clearing runs no SQL for it', async () => {
  const services = await createServicesWithRecords();
  await launchApp(services);
  await clearFromSettings();
  services.sqlite.statementLog.length = 0;

  await restartApp(services);

  expect(services.sqlite.statementLog.filter(({ sql }) => /last_clearing/.test(sql))).toEqual([]);
});

test('the cached copy of a shared backup is deleted', async () => {
  const services = await createServicesWithRecords();
  await services.sharing.shareFile({ fileName: 'backup.json', text: '{}' });
  await launchApp(services);

  await clearFromSettings();

  expect([...services.sharing.cachedFileNames]).toEqual([]);
});
