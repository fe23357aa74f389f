import { useUserMutation, useUserQuery } from '../../shared/database/useUserData.js';
import { useTranslation } from '../../shared/i18n/useTranslation.js';
import { useServices } from '../../shared/runtime/useRuntime.js';
import {
  deleteNote,
  findNote,
  listNotes,
  restoreNote,
  upsertNote,
} from '../services/noteRepository.js';
import { NOTES_KEY, SAVED_KEY } from './queryKeys.js';
import { useUndoableDelete } from './useUndoableDelete.js';

export function useNotes(options) {
  return useUserQuery(NOTES_KEY, listNotes, options);
}

/** The query's data is the poi's note, or null if it has none. */
export function useNote(poiId) {
  // The editor starts from the first data that it receives, so no stale note may stay cached.
  return useUserQuery([...NOTES_KEY, poiId], (database) => findNote(database, poiId), {
    gcTime: 0,
  });
}

/** The mutation takes `{ object_id, title_pl, title_en, text }`. */
export function useSaveNote(meta) {
  const { clock, createId } = useServices();
  return useUserMutation(
    SAVED_KEY,
    (database, note) =>
      upsertNote(database, { ...note, id: createId(), updated_at: clock.getTime() }),
    { meta },
  );
}

/** The mutation takes a note's row. */
export function useDeleteNote(meta) {
  const { t } = useTranslation('favourites');
  return useUndoableDelete({
    key: SAVED_KEY,
    deleteRow: deleteNote,
    insertRow: restoreNote,
    message: t('notes.deleted'),
    meta,
  });
}

/** Returns the `Note` route's parameters for a poi. */
export function createNoteParams({ id, title_pl, title_en }) {
  return { object_id: id, title_pl, title_en };
}
