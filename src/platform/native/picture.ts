import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CaptureRequest, Picture } from '../../services/picture';
import type { Scene } from '../../types/scene';
import { fileUrl } from './files';

let mount: ((request: CaptureRequest | undefined) => void) | undefined;
let request: CaptureRequest | undefined;
let lastCapture: Promise<unknown> = Promise.resolve();

const mounted = (scene: Scene) =>
  new Promise<View>((onDrawn, onError) => {
    if (!mount) throw new Error('Nothing hosts the picture.');
    request = { id: (request?.id ?? 0) + 1, scene, onDrawn, onError };
    mount(request);
  });

async function capture(scene: Scene) {
  const file = await mounted(scene)
    // The usual way on iOS gives a blank picture of a view larger than the screen.
    .then(view => captureRef(view, { format: 'png', useRenderInContext: true }))
    .finally(() => mount?.(undefined));
  try {
    // Android answers with an address, and iOS with a bare path.
    return await new File(file.startsWith('/') ? fileUrl(file) : file).bytes();
  } finally {
    releaseCapture(file);
  }
}

export const picture: Picture = {
  draw(scene) {
    const next = lastCapture.then(() => capture(scene));
    lastCapture = next.catch(() => undefined);
    return next;
  },
  host(listener) {
    mount = listener;
    return () => {
      mount = undefined;
      request?.onError(new Error('The picture lost its host.'));
    };
  },
};
