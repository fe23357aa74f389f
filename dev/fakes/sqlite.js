import initSqlJs from 'sql.js';

function readRows(database, sql, parameters) {
  const statement = database.prepare(sql, parameters);
  const rows = [];
  try {
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
  } finally {
    statement.free();
  }
  return rows;
}

// sql.js does not expose sqlite3_get_autocommit, but BEGIN fails inside a transaction.
function isInTransaction(database) {
  try {
    database.exec('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

/**
 * Real SQLite (sql.js) behind expo-sqlite's methods, for Node. Its files are in memory. Opening a
 * file again drops the earlier connection and its open transaction, as a killed process would.
 */
export async function createFakeSqlite() {
  const { Database } = await initSqlJs();
  const files = new Map();
  const openConnections = new Map();
  const statementLog = [];
  let onStatement = null;

  function createConnection(fileName, database) {
    async function runStatement(sql, run) {
      await Promise.resolve();
      if (openConnections.get(fileName) !== connection) {
        throw new Error(`The connection to "${fileName}" is closed.`);
      }
      statementLog.push({ fileName, sql });
      await onStatement?.({ fileName, sql });
      return run();
    }

    const connection = {
      execAsync: (sql) => runStatement(sql, () => void database.exec(sql)),
      getAllAsync: (sql, parameters) =>
        runStatement(sql, () => readRows(database, sql, parameters)),
      runAsync: (sql, parameters) =>
        runStatement(sql, () => ({ changes: database.run(sql, parameters).getRowsModified() })),
      isInTransactionAsync: async () => isInTransaction(database),
      async closeAsync() {
        if (openConnections.get(fileName) === connection) openConnections.delete(fileName);
      },
    };
    return connection;
  }

  function assertClosed(fileName) {
    if (openConnections.has(fileName)) throw new Error(`"${fileName}" is still open.`);
  }

  function writeFile(fileName, bytes) {
    openConnections.delete(fileName);
    files.set(fileName, new Database(bytes));
  }

  return {
    async openDatabase(fileName) {
      if (!files.has(fileName)) {
        writeFile(fileName);
      }
      const database = files.get(fileName);
      database.exec(`${isInTransaction(database) ? 'ROLLBACK;' : ''} PRAGMA foreign_keys = OFF`);
      openConnections.set(fileName, createConnection(fileName, database));
      return openConnections.get(fileName);
    },
    async deleteDatabase(fileName) {
      assertClosed(fileName);
      files.delete(fileName);
    },
    async renameDatabase(fileName, newFileName) {
      assertClosed(fileName);
      files.set(newFileName, files.get(fileName));
      files.delete(fileName);
    },

    /** The file must be a valid database with no open transaction. */
    readFile: (fileName) => files.get(fileName).export(),
    writeFile,
    listFileNames: () => [...files.keys()],
    /** Every statement so far, as `{ fileName, sql }`. */
    statementLog,
    /** `listener({ fileName, sql })` runs before each statement, and may throw or delay it. */
    setStatementListener(listener) {
      onStatement = listener;
    },
    /** Sets a listener that fails every statement that contains `sqlPart`. */
    failStatements(sqlPart, message = 'disk I/O error') {
      onStatement = ({ sql }) => {
        if (sql.includes(sqlPart)) throw new Error(message);
      };
    },
  };
}
