/** Picks the file given to `setFile`, and is cancelled while there is none. */
export function createFakeFilePicker() {
  let pickedFile = null;
  return {
    pickFile: async () => pickedFile,

    /** `content` is text or bytes. `overrides` replaces `size` or `readBytes`. */
    setFile(content, overrides) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedFile = { size: bytes.length, readBytes: async () => bytes, ...overrides };
    },
  };
}
