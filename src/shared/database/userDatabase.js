import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createDatabase, isCorruptionError } from './database.js';
import { migrateDatabase } from './migrateDatabase.js';
import { USER_MIGRATIONS } from './userMigrations.js';

const FILE_NAME = 'user.db';

/**
 * user.db, opened and migrated on first use. A failed open is repeated by the next statement, and
 * no error resets the file: `isDamaged` lets the user decide.
 */
export function createUserDatabase({ sqlite, clock }) {
  const store = createStore(() => ({ isDamaged: false }));
  const fileMutex = new Mutex();
  let openedDatabase = null;

  async function openDatabase() {
    const database = createDatabase(await sqlite.openDatabase(FILE_NAME));
    try {
      await database.execute('PRAGMA foreign_keys = ON');
      await migrateDatabase(database, USER_MIGRATIONS);
      return database;
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  async function getDatabase() {
    openedDatabase ??= await openDatabase();
    return openedDatabase;
  }

  async function runOperation(operation) {
    try {
      return await operation(await fileMutex.runExclusive(getDatabase));
    } catch (error) {
      if (isCorruptionError(error)) {
        store.setState({ isDamaged: true });
      }
      throw error;
    }
  }

  async function archiveFile() {
    await openedDatabase?.close();
    openedDatabase = null;
    await sqlite.renameDatabase(FILE_NAME, `user-damaged-${clock.getTime()}.db`);
    store.setState({ isDamaged: false });
  }

  return {
    store,
    query: (sql, parameters) => runOperation((database) => database.query(sql, parameters)),
    execute: (sql, parameters) => runOperation((database) => database.execute(sql, parameters)),
    runTransaction: (task) => runOperation((database) => database.runTransaction(task)),

    /** Keeps the damaged file under another name; the next statement creates an empty database. */
    archiveDamagedFile: () => fileMutex.runExclusive(archiveFile),
  };
}
