/** Records what is shared: `{ text }`, or `{ fileName, mimeType, text }`. */
export function createFakeSharing() {
  const sharedItems = [];
  return {
    sharedItems,
    shareText: async (text) => void sharedItems.push({ text }),
    shareFile: async (file) => void sharedItems.push(file),
  };
}
