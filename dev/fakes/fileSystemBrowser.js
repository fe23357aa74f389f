import { createStore, del, entries, set } from 'idb-keyval';
import { createFakeFileSystem } from './fileSystem.js';

const MIME_TYPES = { m4a: 'audio/mp4', mp3: 'audio/mpeg', webp: 'image/webp' };

/** A Map that copies each change to IndexedDB, which applies them in order. */
class PersistentMap extends Map {
  #store;

  constructor(store, initialEntries) {
    super();
    this.#store = store;
    initialEntries.forEach(([key, value]) => super.set(key, value));
  }

  set(key, value) {
    set(key, value, this.#store).catch(console.error);
    return super.set(key, value);
  }

  delete(key) {
    del(key, this.#store).catch(console.error);
    return super.delete(key);
  }
}

/** The fake file system for the browser preview: it survives a reload and gives blob URLs. */
export async function createBrowserFileSystem() {
  const store = createStore('steenke-files', 'files');
  const files = new PersistentMap(store, await entries(store));
  const blobUrlsByBytes = new WeakMap();

  function getUri(path) {
    const bytes = files.get(path);
    if (!blobUrlsByBytes.has(bytes)) {
      const type = MIME_TYPES[path.split('.').pop()];
      blobUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes], { type })));
    }
    return blobUrlsByBytes.get(bytes);
  }

  return { ...createFakeFileSystem(files), getUri };
}
