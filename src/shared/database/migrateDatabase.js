import { readSchemaVersion } from './database.js';

/** Applies each pending script and its version number in one transaction. */
export async function migrateDatabase(database, migrations) {
  const installedVersion = await readSchemaVersion(database);
  if (installedVersion > migrations.length) {
    throw new Error(
      `Database version ${installedVersion} is newer than supported version ${migrations.length}.`,
    );
  }
  for (let version = installedVersion; version < migrations.length; version += 1) {
    await database.runTransaction(({ executeScript }) =>
      executeScript(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
