import { sumBy } from 'es-toolkit/math/sumBy';
import { getFileName } from './manifest.js';
import { deleteIndex, EMPTY_INDEX, readIndex, writeIndex } from './packIndex.js';

const MEDIA_DIRECTORY = 'media';
const PARTIAL_SUFFIX = '.part';

function getPath(name) {
  return `${MEDIA_DIRECTORY}/${name}`;
}

function getPartialPath(file) {
  return getPath(file.name + PARTIAL_SUFFIX);
}

/**
 * The media pack on disk. A `file` is a manifest entry plus its local `name`. It grows as
 * `<name>.part` and receives its final name only once its size and MD5 are verified.
 */
export class PackStorage {
  #fileSystem;
  #onChange;
  #index = EMPTY_INDEX;
  #savedIndex = EMPTY_INDEX;
  #namesByKey = new Map();
  #filesByName = new Map();
  #verifiedNames = new Set();
  #urisByName = new Map();
  /** Bytes on disk of each file that has yet to be downloaded. */
  #partialBytesByName = new Map();

  totalBytes = 0;
  remainingBytes = 0;

  constructor(fileSystem, onChange) {
    this.#fileSystem = fileSystem;
    this.#onChange = onChange;
  }

  get intent() {
    return this.#index.intent;
  }

  get isComplete() {
    return this.#index.files !== null && this.#partialBytesByName.size === 0;
  }

  /** Returns the URI of the verified file for `key`, or null. */
  getUri(key) {
    const name = this.#findVerifiedName(key);
    if (!name) return null;
    if (!this.#urisByName.has(name)) {
      this.#urisByName.set(name, this.#fileSystem.getUri(getPath(name)));
    }
    return this.#urisByName.get(name);
  }

  listMissingFiles() {
    return [...this.#partialBytesByName.keys()].map((name) => this.#filesByName.get(name));
  }

  async load() {
    this.#savedIndex = await readIndex(this.#fileSystem);
    await this.#reconcile(this.#savedIndex);
  }

  async setIntent(intent) {
    if (intent !== this.intent) this.#index = { ...this.#index, intent };
    await this.#saveIndex();
  }

  async setManifestFiles(files) {
    if (JSON.stringify(files) !== JSON.stringify(this.#index.files)) {
      const keys = [...Object.keys(this.#index.previousNames), ...this.#namesByKey.keys()];
      const entries = keys.map((key) => [key, this.#findVerifiedName(key)]);
      const previousNames = Object.fromEntries(entries.filter(([, name]) => name));
      await this.#reconcile({ ...this.#index, files, previousNames });
    }
    await this.#saveIndex();
  }

  /** Schedules every file for download again. Each keeps serving until its new copy is verified. */
  markAllMissing() {
    for (const name of this.#filesByName.keys()) {
      if (!this.#partialBytesByName.has(name)) this.#partialBytesByName.set(name, 0);
    }
    this.#sumRemainingBytes();
  }

  async readPartialSize(file) {
    const size = await this.#fileSystem.getFileSize(getPartialPath(file));
    this.#setPartialBytes(file, size);
    return size;
  }

  appendPartial(file, bytes) {
    return this.#fileSystem.appendBytes(getPartialPath(file), bytes);
  }

  async discardPartial(file) {
    await this.#fileSystem.deleteFile(getPartialPath(file));
    this.#setPartialBytes(file, 0);
  }

  /** Moves the partial file to its final name, or discards it and throws if it fails the check. */
  async commitPartial(file) {
    const path = getPartialPath(file);
    const size = await this.#fileSystem.getFileSize(path);
    if (size !== file.bytes || (await this.#fileSystem.calculateMd5(path)) !== file.md5) {
      await this.discardPartial(file);
      throw new Error(`Size or MD5 differs from the manifest: ${file.key}`);
    }
    await this.#fileSystem.moveFile(path, getPath(file.name));
    this.#setPartialBytes(file, file.bytes);
    this.#partialBytesByName.delete(file.name);
    this.#verifiedNames.add(file.name);
    this.#onChange();
  }

  /** Files of an earlier manifest count as used until the pack is complete. */
  async deleteUnusedFiles() {
    if (this.isComplete && Object.keys(this.#index.previousNames).length > 0) {
      this.#index = { ...this.#index, previousNames: {} };
      this.#onChange();
      await this.#saveIndex();
    }
    const usedNames = new Set([
      ...this.#filesByName.keys(),
      ...Object.values(this.#index.previousNames),
      ...[...this.#partialBytesByName.keys()].map((name) => name + PARTIAL_SUFFIX),
    ]);
    for (const { name } of await this.#fileSystem.listFiles(MEDIA_DIRECTORY)) {
      if (usedNames.has(name)) continue;
      this.#verifiedNames.delete(name);
      await this.#fileSystem.deleteFile(getPath(name));
    }
  }

  /** The index goes last, so that an interruption leaves no files that the app does not list. */
  async deleteAll() {
    try {
      await this.#fileSystem.deleteDirectory(MEDIA_DIRECTORY);
      await deleteIndex(this.#fileSystem);
    } finally {
      await this.load();
    }
  }

  #findVerifiedName(key) {
    const names = [this.#namesByKey.get(key), this.#index.previousNames[key]];
    return names.find((name) => this.#verifiedNames.has(name));
  }

  /** Rebuilds the state in memory from `index` and the files that are really on disk. */
  async #reconcile(index) {
    const entries = await this.#fileSystem.listFiles(MEDIA_DIRECTORY);
    const sizesByName = new Map(entries.map(({ name, bytes }) => [name, bytes]));
    const files = (index.files ?? []).map((file) => ({ ...file, name: getFileName(file) }));

    this.#index = index;
    this.#namesByKey = new Map(files.map(({ key, name }) => [key, name]));
    this.#filesByName = new Map(files.map((file) => [file.name, file]));
    this.#verifiedNames = new Set(sizesByName.keys());
    this.#partialBytesByName = new Map();
    for (const { name, bytes } of this.#filesByName.values()) {
      if (sizesByName.get(name) === bytes) continue;
      this.#verifiedNames.delete(name);
      const partialBytes = sizesByName.get(name + PARTIAL_SUFFIX) ?? 0;
      this.#partialBytesByName.set(name, Math.min(partialBytes, bytes));
    }
    this.totalBytes = sumBy([...this.#filesByName.values()], (file) => file.bytes);
    this.#sumRemainingBytes();
  }

  #sumRemainingBytes() {
    this.remainingBytes = sumBy(
      this.listMissingFiles(),
      (file) => file.bytes - this.#partialBytesByName.get(file.name),
    );
    this.#onChange();
  }

  #setPartialBytes(file, size) {
    const partialBytes = Math.min(size, file.bytes);
    const addedBytes = partialBytes - this.#partialBytesByName.get(file.name);
    if (addedBytes === 0) return;
    this.#partialBytesByName.set(file.name, partialBytes);
    this.remainingBytes -= addedBytes;
    this.#onChange();
  }

  async #saveIndex() {
    const index = this.#index;
    if (index === this.#savedIndex) return;
    await writeIndex(this.#fileSystem, index);
    this.#savedIndex = index;
  }
}
