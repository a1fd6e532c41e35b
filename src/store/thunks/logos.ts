import type { OutsideFile } from '../../services/filePicker';
import { LOGO_FOLDER } from '../../services/files';
import { newId, now } from '../../services/ids';
import { toStoredPng } from '../../services/logoImport/toStoredPng';
import { fitsTextLimit } from '../../types/fields';
import type { Logo } from '../../types/logo';
import { recordsEdited } from '../records';
import { selectLogo, selectLogos } from '../slices/logosSlice';
import { selectSign } from '../slices/signsSlice';
import type { Thunk } from '../state';
import { editSign } from './signs';

export const IMPORT_FAILED = "That image couldn't be imported. Try again.";

function nameFor(file: OutsideFile, logos: Logo[]) {
  const stem = file.name.replace(/\.[a-z]{3,4}$/i, '').trim();
  const wanted = stem && fitsTextLimit(stem) ? stem : 'Logo';
  const taken = new Set(logos.map(logo => logo.name));
  let name = wanted;
  for (let copy = 2; taken.has(name); copy++) name = `${wanted} (${copy})`;
  return name;
}

/** The one way into the library for an image. Releases the file. */
export const importLogo =
  (
    file: OutsideFile,
    source: Logo['source'] = 'files',
    folder: string | null = null,
  ): Thunk<Promise<Logo>> =>
  async (_, getState, { images, library }) => {
    const { bytes, ...size } = await toStoredPng(images, file).finally(() =>
      file.release(),
    );
    const id = newId();
    const logo: Logo = {
      id,
      name: nameFor(file, selectLogos(getState())),
      folder,
      fileUri: `${LOGO_FOLDER}/${id}.png`,
      ...size,
      source,
      createdAt: now(),
    };
    await library.add({ logos: [logo] }, [{ path: logo.fileUri, bytes }]);
    return logo;
  };

export const editLogo =
  (id: string, changes: Partial<Pick<Logo, 'name' | 'folder'>>): Thunk =>
  (dispatch, getState) => {
    const logo = selectLogo(getState(), id);
    if (!logo) return;
    dispatch(recordsEdited({ put: { logos: [{ ...logo, ...changes }] } }));
  };

/** Slots fill from the first, so a sign's list of logos has no gaps. */
export const fillLogoSlot =
  (signId: string, slot: 0 | 1, logoId: string): Thunk =>
  (dispatch, getState) => {
    const filled = selectSign(getState(), signId)?.logoIds ?? [];
    dispatch(editSign(signId, { logoIds: filled.toSpliced(slot, 1, logoId) }));
  };
