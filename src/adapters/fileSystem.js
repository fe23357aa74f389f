import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Resolved on every call, so that no absolute path is ever stored: iOS moves it on an app update.
function getFile(path) {
  return new File(Paths.document, path);
}

/** Neither `open` nor `write` creates parent directories, and on iOS `open` needs the file too. */
function ensureFile(path) {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  return file;
}

/** Files of the app's document directory, by relative path. */
export function createFileSystem() {
  return {
    getUri: (path) => getFile(path).uri,

    // iOS gives null when it cannot tell, which must not read as a full disk.
    getFreeBytes: async () => Paths.availableDiskSpace ?? Infinity,

    /** Resolves with `[{ name, bytes }]`, which is empty for a missing directory. */
    async listFiles(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, bytes: file.size ?? 0 }));
    },

    /** Resolves with 0 for a missing file. */
    async getFileSize(path) {
      return getFile(path).size ?? 0;
    },

    calculateMd5: async (path) => getFile(path).md5,

    /** Resolves with null for a missing file. */
    async readText(path) {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },

    async writeText(path, text) {
      await ensureFile(path).write(text);
    },

    // `File.write` with `append` is avoided: on iOS a full disk raises an uncatchable exception.
    async appendBytes(path, bytes) {
      const handle = ensureFile(path).open(FileMode.Append);
      try {
        await handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    /** Replaces the destination by deleting it first, which is not atomic. */
    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(getFile(destinationPath), { overwrite: true });
    },

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (directory.exists) directory.delete();
    },
  };
}
