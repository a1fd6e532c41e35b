import { shareAsync } from 'expo-sharing';
import { Platform, Share as ShareSheet } from 'react-native';
import { mediaTypeOf } from '../../services/files';
import type { Share } from '../../services/share';
import { files } from './files';

let isChooserOpen = false;

// React Native's Share takes only text on Android.
async function openChooser(url: string, mimeType: string) {
  // expo-sharing throws on a second call, and the user already sees the first.
  if (isChooserOpen) return;
  isChooserOpen = true;
  try {
    await shareAsync(url, { mimeType });
  } finally {
    isChooserOpen = false;
  }
}

export const share: Share = {
  async send(path) {
    const url = await files.uri(path);
    if (Platform.OS === 'ios') await ShareSheet.share({ url });
    else await openChooser(url, mediaTypeOf(path));
  },
};
