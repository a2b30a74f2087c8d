import { Share } from 'react-native';
import type { ShareSheet } from './services';

export const systemShareSheet: ShareSheet = {
  async open(message) {
    await Share.share({ message });
  },
};
