import type { ImageType } from '../formats/image';
import type { Size } from '../types/scene';

/** The platform's own image decoders. */
export interface Images {
  drawsSvg: boolean;
  /**
   * Turns the image upright, scales it to the size that `fit` gives for that,
   * and keeps its transparency. Rejects when it can't be decoded.
   */
  toPng(
    bytes: Uint8Array,
    type: ImageType,
    fit: (upright: Size) => Size,
  ): Promise<Uint8Array>;
}
