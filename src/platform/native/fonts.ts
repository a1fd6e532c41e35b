import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { FontFiles } from '../../services/fonts';
import { FONT_ASSETS } from '../shared/fontAssets';

export const fonts: FontFiles = {
  async read(face) {
    // In a release build this copies the file out of the app; nothing is fetched.
    const asset = await Asset.fromModule(FONT_ASSETS[face]).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
};
