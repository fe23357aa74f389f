import * as v from 'valibot';
import { deleteUserRecords, isClearingCommitted } from './clearingRepository.js';

const UNDO_LOG_KEY = 'dataClearing.undoLog';

const undoLogSchema = v.object({
  clearingId: v.string(),
  lastMunicipalityId: v.nullable(v.string()),
});

/**
 * "Clear my data". The last municipality is outside user.db, so it is cleared first, under an undo
 * log, and put back unless the transaction commits. Recovery never deletes anything, and a launch
 * without an undo log runs no SQL.
 */
export function createDataClearing(runtime) {
  const { services, settings, userDatabase, queryClient } = runtime;
  const { keyValueStorage, createId, sharing } = services;

  function getLastMunicipalityId() {
    return settings.store.getState().lastMunicipalityId;
  }

  // A controller that could write user data back from memory has `discardSession`.
  function discardSessions() {
    return Promise.all(Object.values(runtime).map((member) => member.discardSession?.()));
  }

  async function applyUndoLog() {
    const text = await keyValueStorage.getItem(UNDO_LOG_KEY);
    if (text === null) {
      return;
    }
    const { clearingId, lastMunicipalityId } = v.parse(undoLogSchema, JSON.parse(text));
    if (!(await isClearingCommitted(userDatabase, clearingId))) {
      // A municipality that was chosen since then stays.
      await settings.saveSetting(
        'lastMunicipalityId',
        getLastMunicipalityId() ?? lastMunicipalityId,
      );
    }
    await keyValueStorage.removeItem(UNDO_LOG_KEY);
  }

  // A failure here does not change whether the data was cleared.
  function recoverClearing() {
    return applyUndoLog().catch((error) =>
      console.warn(`Applying "${UNDO_LOG_KEY}" failed; the next launch repeats it.`, error),
    );
  }

  return {
    start: recoverClearing,

    async clearUserData() {
      try {
        await discardSessions();
        // The cached copy of a shared backup holds the same records.
        await sharing.deleteSharedFiles();
        const undoLog = { clearingId: createId(), lastMunicipalityId: getLastMunicipalityId() };
        await keyValueStorage.setItem(UNDO_LOG_KEY, JSON.stringify(undoLog));
        await settings.saveSetting('lastMunicipalityId', null);
        await deleteUserRecords(userDatabase, undoLog.clearingId);
      } finally {
        await recoverClearing();
        await queryClient.resetQueries({ queryKey: ['user'] });
      }
    },
  };
}
