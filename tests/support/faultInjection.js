import { isDeepStrictEqual } from 'node:util';

// With 'error' one write fails and the app goes on. With 'kill' nothing from that write on happens.
const FAULT_KINDS = ['error', 'kill'];

function splitScript(script) {
  return script
    .replace(/--.*/g, '')
    .split(';')
    .filter((statement) => statement.trim() !== '');
}

/** Runs each statement of a script alone, so that a fault can also fall between two of them. */
function splitScripts(sqlite) {
  const { openDatabase } = sqlite;
  sqlite.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    async function execAsync(script) {
      for (const statement of splitScript(script)) {
        await connection.execAsync(statement);
      }
    }
    return { ...connection, execAsync };
  };
}

/** Calls `listener(description)` before each write to SQLite or to key-value storage. */
function observeWrites({ sqlite, keyValueStorage }, listener) {
  const { setItem, removeItem } = keyValueStorage;
  function observeStorageMethod(method) {
    return async (key, value) => {
      listener(key);
      await method(key, value);
    };
  }
  keyValueStorage.setItem = observeStorageMethod(setItem);
  keyValueStorage.removeItem = observeStorageMethod(removeItem);
  sqlite.setStatementListener(({ sql }) => {
    if (!/^\s*SELECT/.test(sql)) listener(sql.trim().slice(0, 60));
  });
  return () => {
    Object.assign(keyValueStorage, { setItem, removeItem });
    sqlite.setStatementListener(null);
  };
}

async function isFulfilled(promise) {
  const [{ status }] = await Promise.allSettled([promise]);
  return status === 'fulfilled';
}

/** Runs the operation, or with `isBaseline` only its set-up, and reads the state after a restart. */
async function runTrial(scenario, { faultKind, faultIndex = Infinity, isBaseline = false } = {}) {
  const services = await scenario.createServices();
  splitScripts(services.sqlite);
  const runOperation = await scenario.setUp(services);
  const writes = [];
  const stopObserving = observeWrites(services, (description) => {
    const writeIndex = writes.length;
    writes.push(description);
    if (writeIndex === faultIndex || (faultKind === 'kill' && writeIndex > faultIndex)) {
      throw new Error('disk I/O error');
    }
  });
  const hasSucceeded = !isBaseline && (await isFulfilled(runOperation()));
  await scenario.tearDown?.();
  stopObserving();
  const state = await scenario.readStateAfterRestart(services);
  return { writes, hasSucceeded, state };
}

/**
 * Fails each write of an operation in turn, on a new phone each time, and expects the state after a
 * restart to be that of success if the operation resolved, and the initial state if it rejected.
 *
 * `scenario.setUp(services)` prepares the phone from `createServices()` and resolves with the
 * operation. The optional `tearDown()` ends the process, and `readStateAfterRestart(services)`
 * resolves with everything that the operation may change.
 */
export async function expectAtomicOperation(scenario) {
  const baseline = await runTrial(scenario, { isBaseline: true });
  const success = await runTrial(scenario);
  expect(success.hasSucceeded).toBe(true);
  expect(success.writes).not.toEqual([]);
  expect(isDeepStrictEqual(success.state, baseline.state)).toBe(false);

  const violations = [];
  for (const faultKind of FAULT_KINDS) {
    for (const [faultIndex, write] of success.writes.entries()) {
      const { hasSucceeded, state } = await runTrial(scenario, { faultKind, faultIndex });
      if (!isDeepStrictEqual(state, hasSucceeded ? success.state : baseline.state)) {
        violations.push({ faultKind, faultIndex, write, hasSucceeded });
      }
    }
  }
  expect(violations).toEqual([]);
}
