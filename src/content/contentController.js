import { createStore } from 'zustand/vanilla';
import {
  createDatabase,
  isCorruptionError,
  readSchemaVersion,
} from '../shared/database/database.js';
import { readCatalog } from './contentRepository.js';
import { CONTENT_SCHEMA_VERSION } from './contentSchema.js';
import { importContent } from './importContent.js';

const FILE_NAME = 'content.db';

/**
 * Owns content.db. `status` is 'opening', 'installing', 'ready' or 'failed'. `catalog` is
 * `{ meta, categories, municipalities, cruises }`, and is null until the guide can be shown.
 */
export function createContentController({ sqlite, bundledContent }, queryClient) {
  const store = createStore(() => ({ status: 'opening', progress: 0, error: null, catalog: null }));
  let database = null;
  let isRebuildIncomplete = false;
  let rebuildPromise = null;

  async function readInstalledCatalog() {
    const isCurrentSchema = (await readSchemaVersion(database)) === CONTENT_SCHEMA_VERSION;
    return isCurrentSchema ? readCatalog(database) : null;
  }

  async function installBundledContent() {
    store.setState({ status: 'installing', progress: 0 });
    const document = JSON.parse(await bundledContent.readText());
    await importContent(database, document, (progress) => store.setState({ progress }));
    store.setState({ catalog: await readCatalog(database) });
    // Not awaited, because during a rebuild the refetches wait for this function.
    queryClient.invalidateQueries({ queryKey: ['content'] });
  }

  async function loadDatabase() {
    database ??= createDatabase(await sqlite.openDatabase(FILE_NAME));
    const catalog = await readInstalledCatalog();
    store.setState({ catalog: catalog ?? store.getState().catalog });
    if (!catalog || catalog.meta.version < bundledContent.meta.version) {
      await installBundledContent();
    }
    store.setState({ status: 'ready', progress: 1 });
  }

  async function rebuildDatabase() {
    if (!isRebuildIncomplete) {
      await database?.close();
      database = null;
      await sqlite.deleteDatabase(FILE_NAME);
      isRebuildIncomplete = true;
    }
    await loadDatabase();
    isRebuildIncomplete = false;
  }

  function startOrJoinRebuild() {
    rebuildPromise ??= rebuildDatabase().finally(() => {
      rebuildPromise = null;
    });
    return rebuildPromise;
  }

  /**
   * Runs `operation`; if the file is damaged, rebuilds it from the bundle and runs it again. A
   * rebuild that failed, such as on a full disk, is repeated first.
   */
  async function runWithRepair(operation) {
    try {
      await (isRebuildIncomplete ? startOrJoinRebuild() : rebuildPromise);
      return await operation();
    } catch (error) {
      if (!isCorruptionError(error)) {
        throw error;
      }
      await startOrJoinRebuild();
      return operation();
    }
  }

  return {
    store,

    query: (sql, parameters) => runWithRepair(() => database.query(sql, parameters)),

    /** Installs the bundled content if it is newer. After a failure, older content stays usable. */
    async open() {
      store.setState({ status: 'opening', error: null });
      try {
        await runWithRepair(loadDatabase);
      } catch (error) {
        store.setState({ status: 'failed', error });
      }
    },

    /** Installs a parsed content.json if it is newer, and resolves with whether it was. */
    async installUpdate(document) {
      const isNewer = document?.meta?.version > store.getState().catalog.meta.version;
      if (isNewer) {
        await runWithRepair(() => importContent(database, document));
        store.setState({ catalog: await readCatalog(database) });
        await queryClient.invalidateQueries({ queryKey: ['content'] });
      }
      return isNewer;
    },
  };
}
