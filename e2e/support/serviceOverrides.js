const DATABASE_FAULT_KEY = 'e2e.databaseFault';

/** Runs in the page, and changes the dev entry's services before the app first uses them. */
function overrideServices({ timeOffsetMs, faultKey }) {
  function findFault(fileName, sql) {
    const fault = JSON.parse(localStorage.getItem(faultKey));
    return fault?.fileName === fileName && sql.includes(fault.sqlPart ?? '') ? fault : null;
  }

  async function trackOperation(promise) {
    globalThis.pendingSqliteCount += 1;
    try {
      return await promise;
    } finally {
      globalThis.pendingSqliteCount -= 1;
    }
  }

  function wrapConnection(fileName, connection) {
    for (const methodName of ['execAsync', 'getAllAsync', 'runAsync']) {
      const runStatement = connection[methodName].bind(connection);
      connection[methodName] = async (sql, ...parameters) => {
        while (findFault(fileName, sql)?.isBlocking) {
          await new Promise((resolve) => setTimeout(resolve, 50));
        }
        const fault = findFault(fileName, sql);
        if (fault?.errorMessage) throw new Error(fault.errorMessage);
        return fault?.rows ?? trackOperation(runStatement(sql, ...parameters));
      };
    }
    return connection;
  }

  globalThis.pendingSqliteCount = 0;
  Object.defineProperty(globalThis, 'devServices', {
    configurable: true,
    set(services) {
      const { openDatabase } = services.sqlite;
      services.sqlite.openDatabase = async (name) =>
        wrapConnection(name, await trackOperation(openDatabase(name)));
      services.clock.getTime = () => Date.now() + timeOffsetMs;
      Object.defineProperty(globalThis, 'devServices', { value: services });
    },
  });
}

/** Shifts the clock, counts SQLite calls and enables `setDatabaseFault`, before the app loads. */
export function installServiceOverrides(page, { timeOffsetMs }) {
  return page.addInitScript(overrideServices, { timeOffsetMs, faultKey: DATABASE_FAULT_KEY });
}

/**
 * `fault` applies to the statements of `fileName` that contain `sqlPart`, also after a restart, until
 * it is replaced by null. They wait if `isBlocking`, fail with `errorMessage`, or return `rows`.
 */
export function setDatabaseFault(page, fault) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, JSON.stringify(value)),
    [DATABASE_FAULT_KEY, fault],
  );
}

/** Calls a fake's method, for example `callFake(page, 'network', 'setConnection', 'wifi')`. */
export function callFake(page, ...call) {
  return page.evaluate(
    ([name, methodName, ...parameters]) => globalThis.devServices[name][methodName](...parameters),
    call,
  );
}
