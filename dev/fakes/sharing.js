/** Records what is shared: `{ text }`, or `{ fileName, mimeType, text }`. */
export function createFakeSharing() {
  const sharedItems = [];
  const cachedFileNames = new Set();
  return {
    sharedItems,
    cachedFileNames,
    shareText: async (text) => void sharedItems.push({ text }),
    async shareFile(file) {
      sharedItems.push(file);
      cachedFileNames.add(file.fileName);
    },
    deleteSharedFiles: async () => cachedFileNames.clear(),
  };
}
