import { Asset } from 'expo-asset';
import type { FontFiles } from '../../services/fonts';
import { FONT_ASSETS } from '../shared/fontAssets';

export const fonts: FontFiles = {
  async read(face) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[face]).uri);
    if (!response.ok) throw new Error(`${face} gave ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
