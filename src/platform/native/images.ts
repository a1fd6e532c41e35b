import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Images } from '../../services/images';
import { SAVE_FAILED } from '../../services/library/Library';
import { Refusal } from '../../types/refusal';
import { fileUrl } from './files';
import { adopt, pathOf, readOnce, temporaryFile } from './temporaryFiles';

/** The decoder works from file to file, so a full disk stops it too. */
function failToSave(cause: unknown): never {
  throw new Refusal(SAVE_FAILED, { cause });
}

export const images: Images = {
  drawsSvg: false,
  async toPng(bytes, _, fit) {
    const original = await temporaryFile(path =>
      new File(fileUrl(path)).write(bytes),
    ).catch(failToSave);
    // Loading applies the EXIF turn on both systems.
    const context = ImageManipulator.manipulate(original.url);
    let upright, scaled;
    try {
      upright = await context.renderAsync();
      scaled = await context.resize(fit(upright)).renderAsync();
      const { uri } = await scaled
        .saveAsync({ format: SaveFormat.PNG })
        .catch(failToSave);
      return await readOnce(await adopt(pathOf(uri)));
    } finally {
      // A decoded photo is too large to wait for the garbage collector.
      for (const held of [context, upright, scaled]) held?.release();
      await original.release();
    }
  },
};
