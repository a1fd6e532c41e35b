import type * as Tools from '../../formats/pdf';
import { readPng, type Png } from '../../formats/png/readPng';
import type { Logo } from '../../types/logo';
import { Refusal } from '../../types/refusal';
import type { Size } from '../../types/scene';
import type { FileStore } from '../files';
import type { Images } from '../images';
import { pacing } from './pacing';

export interface LogoSource {
  files: FileStore;
  images: Images;
}

const SAMPLE: Size = { width: 128, height: 48 };

/** Keeps the result for as long as the logo exists, unless it was a failure. */
function oncePerLogo<Result>(
  work: (
    bytes: Uint8Array,
    images: Images,
    tools: typeof Tools,
  ) => Promise<Result>,
) {
  const results = new WeakMap<Logo, Promise<Result>>();
  async function attempt({ files, images }: LogoSource, logo: Logo) {
    const tools = await import('../../formats/pdf');
    try {
      return await work(await files.read(logo.fileUri), images, tools);
    } catch (cause) {
      throw new Refusal(
        `The logo “${logo.name}” can't be read. Import it again, or take it off the sign.`,
        { cause },
      );
    }
  }
  return (source: LogoSource, logo: Logo) => {
    const result = results.get(logo) ?? attempt(source, logo);
    results.set(logo, result);
    result.catch(() => results.delete(logo));
    return result;
  };
}

async function redrawn(
  bytes: Uint8Array,
  images: Images,
  size?: Size,
): Promise<Png> {
  const png = readPng(await images.toPng(bytes, 'png', own => size ?? own));
  if (!png) throw new Error('The platform wrote no plain PNG.');
  return png;
}

export const logoForPdf = oncePerLogo(async (bytes, images, { splitAlpha }) =>
  // A sign file from elsewhere may hold a kind of PNG that we never write.
  splitAlpha(readPng(bytes) ?? (await redrawn(bytes, images)), pacing()),
);

export const isPale = oncePerLogo(async (bytes, images, { hasPaleOutline }) =>
  hasPaleOutline(await redrawn(bytes, images, SAMPLE)),
);
