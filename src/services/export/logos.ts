import { LIMITS } from '../../constants/limits';
import type * as Tools from '../../formats/pdf';
import { readPng, type Png } from '../../formats/png/readPng';
import type { Logo } from '../../types/logo';
import { Refusal } from '../../types/refusal';
import type { Size } from '../../types/scene';
import type { FileStore } from '../files';
import type { Images } from '../images';
import { toStoredPng } from '../logoImport/toStoredPng';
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

function parseReencodedPng(bytes: Uint8Array): Png {
  const png = readPng(bytes);
  if (!png)
    throw new Error('images.toPng returned an unsupported PNG variant.');
  return png;
}

async function readEmbeddablePng(
  bytes: Uint8Array,
  images: Images,
): Promise<Png> {
  const png = readPng(bytes);
  if (png && Math.max(png.width, png.height) <= LIMITS.logoStoredSide)
    return png;
  // An imported PNG may be interlaced, indexed or larger than logoStoredSide.
  const file = { size: bytes.length, read: async () => bytes };
  return parseReencodedPng((await toStoredPng(images, file)).bytes);
}

export const logoForPdf = oncePerLogo(async (bytes, images, { splitAlpha }) =>
  splitAlpha(await readEmbeddablePng(bytes, images), pacing()),
);

export const isPale = oncePerLogo(async (bytes, images, { hasPaleOutline }) =>
  hasPaleOutline(
    parseReencodedPng(await images.toPng(bytes, 'png', () => SAMPLE)),
  ),
);
