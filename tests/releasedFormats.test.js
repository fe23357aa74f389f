import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { readRecords } from '../src/backup/services/backupRepository.js';
import { findAttempt, listOpenAttempts } from '../src/quests/services/attemptRepository.js';
import { createDatabase } from '../src/shared/database/database.js';
import { migrateDatabase } from '../src/shared/database/migrateDatabase.js';
import { USER_MIGRATIONS } from '../src/shared/database/userMigrations.js';
import { chooseBackupFile, restoreBackupFile } from './support/backupSteps.js';
import { launchApp, openSettings, pressControl } from './support/launchApp.js';
import { createTestServices } from './support/testServices.js';

// The fixtures hold the records of one phone, in each released format. They never change: every
// later release must pass these tests with the same bytes.
const BACKUP_TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

const EXPECTED_RECORDS = {
  favourites: [
    { object_id: 'buczyniec-plane' },
    { object_id: 'ostroda-castle' },
    { object_id: 'removed-place', title_pl: 'Dawna przystań', title_en: 'Former jetty' },
  ],
  notes: [
    { object_id: 'buczyniec-plane', text: 'Visit at 10' },
    { object_id: 'lake-druzno', text: 'Żuraw nad wodą 🚤\n"Wrócić" jesienią' },
  ],
  teams: [
    { name: 'Blue', players: 4 },
    { name: 'Żółte żaby', players: 2 },
  ],
  attempts: [
    { state: 'finished', score: 109, correct: 7, elapsed_s: 480 },
    { state: 'abandoned', score: 10, current_stop: 1 },
    {
      state: 'paused',
      score: 20,
      current_stop: 2,
      elapsed_s: 180,
      answers: [{ correct: true }, { answer: 'location' }, { correct: false, tries: 1 }],
      quest: { id: 'buczyniec-quest', title_en: 'The Hat Wager' },
    },
  ],
};

async function createServicesWithFixture(version) {
  const services = await createTestServices();
  services.sqlite.writeFile(
    'user.db',
    new Uint8Array(readFileSync(`tests/fixtures/user-v${version}.db`)),
  );
  return services;
}

async function launchWithDatabaseFixture(version) {
  return launchApp(await createServicesWithFixture(version));
}

async function launchWithBackupFixture() {
  const runtime = await launchApp(await createTestServices());
  await openSettings();
  await restoreBackupFile(runtime.services, BACKUP_TEXT);
  await pressControl('Done');
  await pressControl('Back');
  return runtime;
}

describe.each([
  ['version-1 user.db', () => launchWithDatabaseFixture(1)],
  ['version-2 user.db', () => launchWithDatabaseFixture(2)],
  ['version-1 backup', launchWithBackupFixture],
])('a %s', (_, launchWithFixture) => {
  test('keeps every record', async () => {
    const { userDatabase } = await launchWithFixture();

    expect(await readRecords(userDatabase)).toMatchObject(EXPECTED_RECORDS);
  });

  test('shows a favourite whose place was removed', async () => {
    await launchWithFixture();

    await pressControl(/Favourites/);

    expect(await screen.findByText('Former jetty')).toBeOnTheScreen();
  });

  test('resumes its open attempt with one try left', async () => {
    const { questSession } = await launchWithFixture();
    await pressControl(/^Resume: .*The Hat Wager/);
    await screen.findByText('An idea from across the ocean');

    const answer = await questSession.submitAnswer('american-idea', '18');

    expect(answer).toMatchObject({ correct: true, tries: 2, points: 7 });
  });
});

test('a version-2 user.db keeps its detected arrival', async () => {
  const { userDatabase } = await launchWithDatabaseFixture(2);

  const [{ id }] = await listOpenAttempts(userDatabase);

  expect(await findAttempt(userDatabase, id)).toMatchObject({
    arrived_stop_id: 'fetch-the-drawings',
  });
});

test('the version-1 backup adds nothing to the user.db that it was made from', async () => {
  const { services } = await launchWithDatabaseFixture(1);
  await openSettings();

  await chooseBackupFile(services, BACKUP_TEXT);

  expect(await screen.findByText('You already have all of it.')).toBeOnTheScreen();
});

// This fails when a released migration is edited instead of followed by a new one.
test.each([1, 2])('a migrated version-%d user.db has the schema of a new one', async (version) => {
  const { sqlite } = await createServicesWithFixture(version);
  async function readMigratedSchema(fileName) {
    const database = createDatabase(await sqlite.openDatabase(fileName));
    await migrateDatabase(database, USER_MIGRATIONS);
    return database.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
  }

  expect(await readMigratedSchema('user.db')).toEqual(await readMigratedSchema('new.db'));
});
