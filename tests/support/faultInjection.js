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

async function runTrial(scenario, { faultKind, faultIndex = Infinity, isSkipped = false }) {
  const services = await scenario.createServices();
  splitScripts(services.sqlite);
  const runOperation = await scenario.setUp(services);
  const writes = [];
  const stopObserving = observeWrites(services, (description) => {
    const writeIndex = writes.push(description) - 1;
    if (writeIndex === faultIndex || (faultKind === 'kill' && writeIndex > faultIndex)) {
      throw new Error('disk I/O error');
    }
  });
  const [{ status }] = await Promise.allSettled([isSkipped || runOperation()]);
  await scenario.tearDown?.();
  stopObserving();
  const state = await scenario.readStateAfterRestart(services);
  return { writes, isReportedDone: status === 'fulfilled', state };
}

/**
 * Fails each write of an operation in turn, on a new phone each time, and expects the state after a
 * restart to be wholly that of success or wholly that of before, whichever the operation reported.
 *
 * `scenario.setUp(services)` prepares the phone from `createServices()` and resolves with the
 * operation. The optional `tearDown()` ends the process, and `readStateAfterRestart(services)`
 * resolves with everything that the operation may change.
 */
export async function expectAtomicOperation(scenario) {
  const undone = await runTrial(scenario, { isSkipped: true });
  const done = await runTrial(scenario, {});
  expect(done.isReportedDone).toBe(true);
  expect(isDeepStrictEqual(done.state, undone.state)).toBe(false);

  const violations = [];
  for (const faultKind of FAULT_KINDS) {
    for (const [faultIndex, write] of done.writes.entries()) {
      const { isReportedDone, state } = await runTrial(scenario, { faultKind, faultIndex });
      if (!isDeepStrictEqual(state, isReportedDone ? done.state : undone.state)) {
        violations.push({ faultKind, faultIndex, write, isReportedDone });
      }
    }
  }
  expect(violations).toEqual([]);
}
