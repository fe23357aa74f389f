import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeFileSystem } from './fileSystem.js';

const MIME_TYPES = { m4a: 'audio/mp4', mp3: 'audio/mpeg', webp: 'image/webp' };

/** A Map that copies each change to IndexedDB, which applies them in order. */
class PersistentMap extends Map {
  #store;
  /** Settles when IndexedDB has applied every change so far. */
  lastWrite = Promise.resolve();

  constructor(store, initialEntries) {
    super();
    this.#store = store;
    initialEntries.forEach(([key, value]) => super.set(key, value));
  }

  set(key, value) {
    this.lastWrite = set(key, value, this.#store).catch(console.error);
    return super.set(key, value);
  }

  delete(key) {
    this.lastWrite = del(key, this.#store).catch(console.error);
    return super.delete(key);
  }
}

/** The fake file system for the browser preview: it survives a reload and gives blob URLs. */
export async function createBrowserFileSystem() {
  const store = createStore('steenke-files', 'files');
  const files = new PersistentMap(store, await entries(store));
  const fileSystem = createFakeFileSystem(files);
  const blobUrlsByBytes = new WeakMap();

  function getUri(path) {
    const bytes = files.get(path);
    if (!bytes) return fileSystem.getUri(path);
    if (!blobUrlsByBytes.has(bytes)) {
      const type = MIME_TYPES[path.split('.').pop()];
      blobUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes], { type })));
    }
    return blobUrlsByBytes.get(bytes);
  }

  /** Makes `write` resolve only when its change would survive a reload, as on a phone. */
  function makeDurable(write) {
    return async (...parameters) => {
      await write(...parameters);
      await files.lastWrite;
    };
  }

  return {
    ...fileSystem,
    getUri,
    writeText: makeDurable(fileSystem.writeText),
    appendBytes: makeDurable(fileSystem.appendBytes),
    moveFile: makeDurable(fileSystem.moveFile),
    deleteFile: makeDurable(fileSystem.deleteFile),
    deleteDirectory: makeDurable(fileSystem.deleteDirectory),
  };
}
