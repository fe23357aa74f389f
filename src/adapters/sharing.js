import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedFileDirectory() {
  return new Directory(Paths.cache, 'shared');
}

export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  /** expo-sharing shares local files only. The file stays, since the target may read it later. */
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(getSharedFileDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async deleteSharedFiles() {
    const directory = getSharedFileDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
