import { newId } from '../../services/ids';
import { recordsEdited } from '../records';
import { selectLogoFolders } from '../slices/logoFoldersSlice';
import { selectLogos } from '../slices/logosSlice';
import type { Thunk } from '../state';

export const createFolder = (name: string) =>
  recordsEdited({ put: { logoFolders: [{ id: newId(), name }] } });

/** Renames a folder or, given null, removes it. Either way its logos stay. */
export const replaceFolder =
  (from: string, to: string | null): Thunk =>
  (dispatch, getState) => {
    const logos = selectLogos(getState())
      .filter(logo => logo.folder === from)
      .map(logo => ({ ...logo, folder: to }));
    const oldIds = selectLogoFolders(getState())
      .filter(folder => folder.name === from)
      .map(folder => folder.id);
    const logoFolders = to === null ? [] : [{ id: newId(), name: to }];
    dispatch(
      recordsEdited({
        put: { logos, logoFolders },
        remove: { logoFolders: oldIds },
      }),
    );
  };
