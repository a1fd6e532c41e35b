import { PNG } from 'pngjs';
import { imageSizeOf } from '../../src/formats/image';

/** A phone's decoder: keeps a PNG that fits, and blanks anything else. */
export const imagesStandIn = () => ({
  drawsSvg: false,
  async toPng(bytes, type, fit) {
    const size = fit(imageSizeOf(bytes));
    const fits = type === 'png' && size.width === imageSizeOf(bytes).width;
    return fits ? bytes : new Uint8Array(PNG.sync.write(new PNG(size)));
  },
});
