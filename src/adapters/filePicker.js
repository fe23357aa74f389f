import { File } from 'expo-file-system';

export const filePicker = {
  /**
   * Resolves with `{ size, readBytes }`, or with null if the user cancels; the library reports a
   * failed picker as cancelled too. `size` is 0 if an Android document provider does not know it.
   */
  async pickFile() {
    // Messengers and cloud drives relabel files, so a narrower type could hide the right one.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return canceled ? null : { size: file.size ?? 0, readBytes: () => file.bytes() };
  },
};
