import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// SQLite would replay a journal that stayed behind into the next database of that name.
const FILE_SUFFIXES = ['-journal', ''];

// Android mounts the app again in the same JavaScript runtime, such as after a change of text size.
// By default both connections would share one native handle, which is destroyed when the first is
// garbage-collected.
const OPEN_OPTIONS = { useNewConnection: true };

function getDatabaseFile(fileName) {
  return new File(`file://${defaultDatabaseDirectory}`, fileName);
}

export const sqlite = {
  /** Resolves with a connection; `createDatabase` names the methods that the app calls. */
  openDatabase: (fileName) => openDatabaseAsync(fileName, OPEN_OPTIONS),

  /** The connection must be closed first. */
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),

  /** The connection must be closed first. */
  async renameDatabase(fileName, newFileName) {
    for (const suffix of FILE_SUFFIXES) {
      const file = getDatabaseFile(fileName + suffix);
      if (file.exists) {
        await file.move(getDatabaseFile(newFileName + suffix));
      }
    }
  },
};
