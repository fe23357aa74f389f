import { readFileSync } from 'node:fs';
import { restoreBackup } from '../src/backup/services/backupActions.js';
import { getCorrectAnswer } from '../src/quests/utils/scoring.js';
import { createDatabase, readSchemaVersion } from '../src/shared/database/database.js';
import { migrateDatabase } from '../src/shared/database/migrateDatabase.js';
import { USER_MIGRATIONS } from '../src/shared/database/userMigrations.js';
import { captureWarnings } from './support/captureWarnings.js';
import { expectAtomicOperation } from './support/faultInjection.js';
import { readShippedContent, BUCZYNIEC_QUEST } from './support/shippedContent.js';
import { startRuntime } from './support/startRuntime.js';
import { createTestServices } from './support/testServices.js';
import {
  buildAttempt,
  buildFavourite,
  buildFinishedAttempt,
  buildNote,
  buildRecords,
  buildSampleRecords,
  buildTeam,
  dumpTables,
  dumpUserTables,
  storeForecast,
  storeRecords,
} from './support/userRecords.js';

const shippedContent = readShippedContent();
let installedContentBytes;

// Every trial starts from a copy of one content.db, because installing it takes longer than a trial.
beforeAll(async () => {
  const services = await createTestServices({ content: shippedContent });
  (await startRuntime(services)).stop();
  installedContentBytes = services.sqlite.readFile('content.db');
});

async function createInstalledServices() {
  const services = await createTestServices({ content: shippedContent });
  services.sqlite.writeFile('content.db', installedContentBytes.slice());
  return services;
}

async function readUserState({ userDatabase, settings }) {
  return { tables: await dumpUserTables(userDatabase), settings: settings.store.getState() };
}

/** A phone with the sample records, on which `runOperation(runtime)` is the operation. */
function createAppScenario({ prepare, runOperation, readState = readUserState }) {
  let runtime;
  return {
    createServices: createInstalledServices,
    async setUp(services) {
      runtime = await startRuntime(services);
      await storeRecords(runtime.userDatabase, buildSampleRecords());
      await prepare?.(runtime);
      return () => runOperation(runtime);
    },
    tearDown: () => runtime.stop(),
    async readStateAfterRestart(services) {
      const restartedRuntime = await startRuntime(services);
      return readState(restartedRuntime).finally(restartedRuntime.stop);
    },
  };
}

function createMigrationScenario({ fileBytes, migrations }) {
  async function openUserFile({ sqlite }) {
    return createDatabase(await sqlite.openDatabase('user.db'));
  }
  return {
    createServices: createInstalledServices,
    async setUp(services) {
      services.sqlite.writeFile('user.db', fileBytes && new Uint8Array(fileBytes));
      const database = await openUserFile(services);
      return () => migrateDatabase(database, migrations);
    },
    // The file is read without the app, which would run the migration again.
    async readStateAfterRestart(services) {
      const database = await openUserFile(services);
      return {
        version: await readSchemaVersion(database),
        schema: await database.query('SELECT sql FROM sqlite_schema'),
        tables: await dumpTables(database),
      };
    },
  };
}

test('a content update is atomic', async () => {
  const update = readShippedContent();
  update.meta.version += 1;
  update.pois = update.pois.map((poi) => ({ ...poi, title_en: `${poi.title_en} (updated)` }));
  update.cruises.pop();

  await expectAtomicOperation(
    createAppScenario({
      runOperation: ({ content }) => content.installUpdate(update),
      readState: ({ content }) => dumpTables(content),
    }),
  );
});

test('the first migration is atomic', async () => {
  await expectAtomicOperation(createMigrationScenario({ migrations: USER_MIGRATIONS.slice(0, 1) }));
});

test('the migration from version 1 to 2 is atomic', async () => {
  await expectAtomicOperation(
    createMigrationScenario({
      fileBytes: readFileSync('tests/fixtures/user-v1.db'),
      migrations: USER_MIGRATIONS.slice(0, 2),
    }),
  );
});

test('a migration that rewrites records is atomic', async () => {
  const laterMigration = `
    ALTER TABLE notes ADD COLUMN length INTEGER;
    UPDATE notes SET length = length(text);
    DROP TABLE weather_cache`;

  await expectAtomicOperation(
    createMigrationScenario({
      fileBytes: readFileSync('tests/fixtures/user-v1.db'),
      migrations: [USER_MIGRATIONS[0], laterMigration],
    }),
  );
});

test('an answer is atomic', async () => {
  const stop = BUCZYNIEC_QUEST.stops[1];

  await expectAtomicOperation(
    createAppScenario({
      prepare: ({ questSession }) => questSession.openAttempt('paused'),
      runOperation: ({ questSession }) =>
        questSession.submitAnswer(stop.id, getCorrectAnswer(stop)),
    }),
  );
});

test('a restore is atomic', async () => {
  const records = buildRecords({
    favourites: [buildFavourite('katy-plane')],
    notes: [buildNote('Bring a hat'), buildNote('Steep path', 'katy-plane')],
    teams: [buildTeam('blue', 'Blue'), buildTeam('red', 'Red')],
    attempts: [
      buildAttempt('paused', { tries: [true, true] }),
      buildAttempt('further', { tries: [true, true, true] }),
      buildFinishedAttempt('red-finished', { teamId: 'red' }),
    ],
  });

  await expectAtomicOperation(
    createAppScenario({ runOperation: (runtime) => restoreBackup(runtime, records) }),
  );
});

test('"Clear my data" is atomic', async () => {
  captureWarnings();

  await expectAtomicOperation(
    createAppScenario({
      async prepare({ userDatabase, settings, services }) {
        await storeForecast(userDatabase, services.clock.getTime());
        await settings.saveSetting('lastMunicipalityId', 'ostroda');
      },
      runOperation: ({ dataClearing }) => dataClearing.clearUserData(),
    }),
  );
});
