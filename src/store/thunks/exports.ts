import { safeFileName } from '../../formats/fileName';
import { EXPORT_FOLDER } from '../../services/files';
import { newId, now } from '../../services/ids';
import { exportIdOf, type SavedExport } from '../../types/export';
import type { Thunk } from '../state';

interface NewExport extends Pick<SavedExport, 'itemId' | 'kind' | 'signIds'> {
  /** Becomes the file's name. */
  title: string;
  bytes: Uint8Array;
}

/** Replaces the item's last export of this kind. Resolves to the file's path. */
export const storeExport =
  ({ title, bytes, ...fields }: NewExport): Thunk<Promise<string>> =>
  async (_dispatch, _getState, { library }) => {
    const { kind, itemId } = fields;
    const name = `${safeFileName(title)}.${kind === 'print' ? 'pdf' : kind}`;
    // A folder of its own keeps the path fresh and the name plain.
    const path = `${EXPORT_FOLDER}/${newId()}/${name}`;
    const id = exportIdOf(kind, itemId);
    const exports = [{ ...fields, id, path, createdAt: now() }];
    await library.add({ exports }, [{ path, bytes }]);
    return path;
  };

export const shareExport =
  (file: NewExport): Thunk<Promise<void>> =>
  async (dispatch, _, { share }) =>
    share.send(await dispatch(storeExport(file)));
