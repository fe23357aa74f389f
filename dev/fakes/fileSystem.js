import SparkMD5 from 'spark-md5';

const DEFAULT_FREE_BYTES = 8_000_000_000;
const EMPTY_FILE = new Uint8Array(0);

/**
 * The `fileSystem` service in memory. `files` maps each path to its Uint8Array.
 * Controls: `setFreeBytes`, `setWriteError`, `setRootUri` and `readUri`.
 */
export function createFakeFileSystem(files = new Map()) {
  let rootUri = 'file:///documents/';
  let freeBytes = DEFAULT_FREE_BYTES;
  let writeError = null;

  function getBytes(path) {
    if (!files.has(path)) throw new Error(`File does not exist: ${path}`);
    return files.get(path);
  }

  function getSize(path) {
    return files.get(path)?.length ?? 0;
  }

  /** Like a disk, it keeps the bytes that fit before it reports that it is full. */
  function writeFile(path, bytes) {
    if (writeError) throw writeError;
    const storedBytes = bytes.subarray(0, freeBytes + getSize(path));
    freeBytes -= storedBytes.length - getSize(path);
    files.set(path, storedBytes);
    if (storedBytes.length < bytes.length) throw new Error('No space left on device');
  }

  function removeFile(path) {
    freeBytes += getSize(path);
    files.delete(path);
  }

  function listPaths(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getUri: (path) => rootUri + path,
    getFreeBytes: async () => freeBytes,
    async listFiles(directoryPath) {
      return listPaths(directoryPath)
        .map((path) => ({ name: path.slice(directoryPath.length + 1), bytes: getSize(path) }))
        .filter(({ name }) => !name.includes('/'));
    },
    getFileSize: async (path) => getSize(path),
    calculateMd5: async (path) => SparkMD5.ArrayBuffer.hash(getBytes(path).slice().buffer),
    readText: async (path) => (files.has(path) ? new TextDecoder().decode(files.get(path)) : null),
    writeText: async (path, text) => writeFile(path, new TextEncoder().encode(text)),
    async appendBytes(path, bytes) {
      const combinedBytes = new Uint8Array(getSize(path) + bytes.length);
      combinedBytes.set(files.get(path) ?? EMPTY_FILE);
      combinedBytes.set(bytes, getSize(path));
      writeFile(path, combinedBytes);
    },
    async moveFile(sourcePath, destinationPath) {
      const bytes = getBytes(sourcePath);
      freeBytes += getSize(destinationPath);
      files.set(destinationPath, bytes);
      files.delete(sourcePath);
    },
    deleteFile: async (path) => removeFile(path),
    deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach(removeFile),

    setFreeBytes(byteCount = DEFAULT_FREE_BYTES) {
      freeBytes = byteCount;
    },
    /** Makes every write throw `error`, until it is called with null. */
    setWriteError(error) {
      writeError = error;
    },
    /** Moves the document directory, as an iOS app update does. */
    setRootUri(uri) {
      rootUri = uri;
    },
    /** Returns the bytes that an image or a player would load from `uri`, or undefined. */
    readUri: (uri) => (uri?.startsWith(rootUri) ? files.get(uri.slice(rootUri.length)) : undefined),
  };
}
