import { LIMITS } from '../../constants/limits';
import type {
  PackedLogo,
  SignFileContents,
} from '../../formats/signFile/contents';
import { asNewItems } from '../../services/asNewItems';
import { newId } from '../../services/ids';
import type { Images } from '../../services/images';
import { toStoredPng } from '../../services/logoImport/toStoredPng';
import { selectLibrary } from '../signFileItems';
import type { Thunk } from '../state';

/** Another program's logos may be larger than the library keeps them. */
async function atStoredSize(images: Images, logo: PackedLogo) {
  if (Math.max(logo.width, logo.height) <= LIMITS.logoStoredSide) return logo;
  const file = { size: logo.png.length, read: async () => logo.png };
  const { bytes, width, height } = await toStoredPng(images, file);
  return { ...logo, width, height, png: bytes };
}

/** What importing the file would add. Nothing is saved yet. */
export const previewSignFile =
  (bytes: Uint8Array): Thunk<Promise<SignFileContents>> =>
  async (_, getState, { images }) => {
    const { readSignFile } = await import('../../formats/signFile');
    const contents = await readSignFile(bytes);
    const logos = [];
    for (const logo of contents.logos) {
      logos.push(await atStoredSize(images, logo));
    }
    return asNewItems({ ...contents, logos }, selectLibrary(getState()));
  };

export const importPreviewed =
  ({ signs, decks, logos, folders }: SignFileContents): Thunk<Promise<void>> =>
  (_dispatch, _getState, { library }) =>
    library.add(
      {
        signs,
        decks,
        logos: logos.map(({ png: _png, ...logo }) => logo),
        logoFolders: folders.map(name => ({ id: newId(), name })),
      },
      logos.map(logo => ({ path: logo.fileUri, bytes: logo.png })),
    );
