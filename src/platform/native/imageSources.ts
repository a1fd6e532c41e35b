import {
  addClipboardListener,
  getImageAsync,
  hasImageAsync,
} from 'expo-clipboard';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { PhotosDenied, type ImageSources } from '../../services/imageSources';
import { fileUrl } from './files';
import { adopt, pathOf, temporaryFile } from './temporaryFiles';

export const imageSources: ImageSources = {
  async pickPhoto() {
    // Resizing or converting here would lose the transparency.
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
    if (errorCode === 'permission') throw new PhotosDenied();
    if (errorCode) throw new Error(errorMessage ?? errorCode);
    // Its file name is a UUID or a number, so the photo goes without.
    const uri = assets?.[0]?.uri;
    return uri ? adopt(pathOf(uri)) : null;
  },

  async readClipboard() {
    const image = await getImageAsync({ format: 'png' });
    if (!image) return null;
    // By way of a file, because base64 decodes slowly without a JIT.
    const base64 = image.data.slice(image.data.indexOf(',') + 1);
    return temporaryFile(path =>
      new File(fileUrl(path)).write(base64, { encoding: 'base64' }),
    );
  },

  watchClipboard(listener) {
    const check = () => void hasImageAsync().then(listener, () => undefined);
    check();
    // The clipboard reports no change that another app makes.
    const subscriptions = [
      addClipboardListener(check),
      AppState.addEventListener('change', check),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
