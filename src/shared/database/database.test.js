import { createFakeSqlite } from '../../../dev/fakes/sqlite.js';
import { createDatabase, isDiskFullError, readSchemaVersion } from './database.js';
import { migrateDatabase } from './migrateDatabase.js';

const FIRST_MIGRATION = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first')";

async function openMigratedDatabase() {
  const sqlite = await createFakeSqlite();
  const database = createDatabase(await sqlite.openDatabase('test.db'));
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

async function listNames(database) {
  return (await database.query('SELECT name FROM items')).map((row) => row.name);
}

test('a concurrent write does not join a transaction that fails', async () => {
  const database = await openMigratedDatabase();

  await Promise.allSettled([
    database.runTransaction(async ({ execute }) => {
      await execute("INSERT INTO items VALUES ('rolled back')");
      throw new Error('Injected failure');
    }),
    database.execute("INSERT INTO items VALUES ('concurrent')"),
  ]);

  expect(await listNames(database)).toEqual(['first', 'concurrent']);
});

test('a full disk is reported as such, although SQLite has already rolled back', async () => {
  const database = await openMigratedDatabase();
  await database.query('PRAGMA max_page_count = 2');

  const error = await database
    .runTransaction(({ execute }) => execute('INSERT INTO items VALUES (?)', ['x'.repeat(50_000)]))
    .catch((reason) => reason);

  expect(isDiskFullError(error)).toBe(true);
});

test('a migration that throws half way keeps every record and the version', async () => {
  const database = await openMigratedDatabase();

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM items; SELECT * FROM missing']),
  ).rejects.toThrow('no such table');

  expect(await listNames(database)).toEqual(['first']);
  expect(await readSchemaVersion(database)).toBe(1);
});

test('only pending migrations run', async () => {
  const database = await openMigratedDatabase();

  await migrateDatabase(database, [FIRST_MIGRATION, "INSERT INTO items VALUES ('second')"]);

  expect(await listNames(database)).toEqual(['first', 'second']);
});

test('a database from a newer release is refused', async () => {
  const database = await openMigratedDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow('version 1 is newer');
});
