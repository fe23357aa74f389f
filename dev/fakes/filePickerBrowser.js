function openFileDialog() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The browser's file dialog stands in for the phone's document picker. */
export const browserFilePicker = {
  async pickFile() {
    const file = await openFileDialog();
    return file
      ? { size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) }
      : null;
  },
};
