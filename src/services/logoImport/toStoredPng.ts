import { LIMITS, MEGABYTE } from '../../constants/limits';
import { imageSizeOf, imageTypeOf, type ImageType } from '../../formats/image';
import { messageFor, Refusal } from '../../types/refusal';
import type { Size } from '../../types/scene';
import type { OutsideFile } from '../filePicker';
import type { Images } from '../images';

const TOO_LARGE = `That file is too large. The limit for a logo is ${LIMITS.logoBytes / MEGABYTE} MB.`;
const TOO_MANY_PIXELS = `That image is too large. The limit is ${LIMITS.logoPixels / 1e6} megapixels.`;
const NOT_AN_IMAGE =
  "That file isn't an image that Hailcard can read. Try a PNG or JPEG.";
const DAMAGED = 'That image is damaged. Try another copy of it.';

const unsupported = (type: ImageType) =>
  `This ${type.toUpperCase()} image can't be opened here. Save the logo as PNG or JPEG, and import that.`;

/** Refuses from the header alone, before decoding can use up the memory. */
function checkedType(bytes: Uint8Array, images: Images): ImageType {
  const type = imageTypeOf(bytes);
  if (!type) throw new Refusal(NOT_AN_IMAGE);
  if (type === 'svg') {
    if (images.drawsSvg) return type;
    throw new Refusal(unsupported(type));
  }
  const { width, height } = sizeOf(bytes);
  if (width * height > LIMITS.logoPixels) throw new Refusal(TOO_MANY_PIXELS);
  return type;
}

function sizeOf(bytes: Uint8Array): Size {
  const size = imageSizeOf(bytes);
  if (!size) throw new Refusal(DAMAGED);
  return size;
}

/** Pixels are never enlarged. A drawing has none, so it gets the full size. */
function storedSize({ width, height }: Size, type: ImageType): Size {
  const toFullSize = LIMITS.logoStoredSide / Math.max(width, height);
  const scale = type === 'svg' ? toFullSize : Math.min(1, toFullSize);
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** The upright PNG that the library keeps, whatever the file's source. */
export async function toStoredPng(
  images: Images,
  file: Pick<OutsideFile, 'size' | 'read'>,
) {
  if (file.size > LIMITS.logoBytes) throw new Refusal(TOO_LARGE);
  const original = await file.read();
  const type = checkedType(original, images);
  const bytes = await images
    .toPng(original, type, upright => storedSize(upright, type))
    .catch((cause: unknown) => {
      // Only some browsers and phones have decoders for these two.
      const mayBeSound = type === 'heic' || type === 'avif';
      const problem = mayBeSound ? unsupported(type) : DAMAGED;
      throw new Refusal(messageFor(cause, problem), { cause });
    });
  return { bytes, ...sizeOf(bytes) };
}
