import { createFakeClock } from '../../dev/fakes/clock.js';
import { createFakeSqlite } from '../../dev/fakes/sqlite.js';
import { mergeRecords, readRecords } from '../../src/backup/services/backupRepository.js';
import { createBackupFile, parseBackup } from '../../src/backup/utils/backupFile.js';
import { createUserDatabase } from '../../src/shared/database/userDatabase.js';
import { buildRecords, RECORD_TIME, storeRecords } from './userRecords.js';

/** Resolves with a new user.db that holds the given collections of records. */
export async function createDatabaseWith(collections) {
  const sqlite = await createFakeSqlite();
  const database = createUserDatabase({ sqlite, clock: createFakeClock() });
  await storeRecords(database, buildRecords(collections));
  return database;
}

export async function exportText(database) {
  return createBackupFile({ createdAt: RECORD_TIME, records: await readRecords(database) }).text;
}

/** Resolves with the plan that the restore applied. */
export function restoreText(database, text) {
  return mergeRecords(database, parseBackup(new TextEncoder().encode(text)).records);
}
