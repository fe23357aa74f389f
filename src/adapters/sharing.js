import { Share } from 'react-native';

export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
