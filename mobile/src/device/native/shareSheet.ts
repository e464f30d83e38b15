import { Platform, Share } from 'react-native';
import type { ShareSheet } from '../types';

export const shareSheet: ShareSheet = {
  async share({ message, url }) {
    // Share.share ignores `url` on Android.
    await Share.share(
      Platform.OS === 'android'
        ? { message: `${message}\n${url}` }
        : { message, url },
    );
  },
};
