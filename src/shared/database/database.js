import { Mutex } from 'async-mutex';

// expo-sqlite reports SQLite's result only as text in the error message.
export function isCorruptionError(error) {
  return /file is not a database|database disk image is malformed|malformed database schema/i.test(
    error.message,
  );
}

export function isDiskFullError(error) {
  return /disk is full|no space left|ENOSPC/i.test(error.message);
}

/** Returns the translation key that explains a failed write to the user. */
export function getSaveErrorKey(error) {
  return isDiskFullError(error) ? 'common:diskFull' : 'common:saveFailed';
}

function createStatements(connection) {
  return {
    /** Resolves with the rows of one statement. */
    query: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    /** Runs one statement, and resolves with `{ changes }`. */
    execute: (sql, parameters = []) => connection.runAsync(sql, parameters),
    /** Runs several statements that take no parameters. */
    executeScript: (sql) => connection.execAsync(sql),
  };
}

/**
 * Wraps one SQLite connection and serialises all access to it, because a concurrent statement
 * would otherwise join an open transaction.
 */
export function createDatabase(connection) {
  const mutex = new Mutex();
  const statements = createStatements(connection);

  async function runInTransaction(task) {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await task(statements);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk; a second rollback would hide that error.
      if (await connection.isInTransactionAsync()) {
        await connection.execAsync('ROLLBACK');
      }
      throw error;
    }
  }

  return {
    query: (sql, parameters) => mutex.runExclusive(() => statements.query(sql, parameters)),
    execute: (sql, parameters) => mutex.runExclusive(() => statements.execute(sql, parameters)),
    /** `task` receives `{ query, execute, executeScript }`, and must use only those. */
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(task)),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}

export async function readSchemaVersion(database) {
  const [row] = await database.query('PRAGMA user_version');
  return row.user_version;
}
