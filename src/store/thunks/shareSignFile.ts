import dayjs from 'dayjs';
import type {
  PackedLogo,
  SignFileItems,
} from '../../formats/signFile/contents';
import { checkFileSize, damagedLogo } from '../../formats/signFile/refusals';
import type { FileStore } from '../../services/files';
import type { Logo } from '../../types/logo';
import { Refusal } from '../../types/refusal';
import { selectBackUp, selectToShare, type SharedRef } from '../signFileItems';
import type { Thunk } from '../state';
import { shareExport } from './exports';

const BACK_UP_ID = 'library';

async function withPictures(files: FileStore, logos: Logo[]) {
  const packed: PackedLogo[] = [];
  let size = 0;
  for (const logo of logos) {
    const png = await files
      .read(logo.fileUri)
      .catch(() => Promise.reject(damagedLogo(logo.name)));
    checkFileSize((size += png.length));
    packed.push({ ...logo, png });
  }
  return packed;
}

const share =
  (itemId: string, title: string, items: SignFileItems): Thunk<Promise<void>> =>
  async (dispatch, _, { files }) => {
    const [{ writeSignFile }, logos] = await Promise.all([
      import('../../formats/signFile'),
      withPictures(files, items.logos),
    ]);
    const bytes = await writeSignFile({ ...items, logos });
    const signIds = items.signs.map(sign => sign.id);
    await dispatch(
      shareExport({ kind: 'gbns', itemId, signIds, title, bytes }),
    );
  };

export const shareSignFile =
  (item: SharedRef): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const items = selectToShare(getState(), item);
    const title =
      (items.decks[0] ?? items.signs[0])?.title ?? items.logos[0]?.name;
    if (title === undefined)
      throw new Refusal(`This ${item.kind} was deleted.`);
    await dispatch(share(item.id, title, items));
  };

export const backUpLibrary =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    const items = selectBackUp(getState());
    if (items.signs.length + items.decks.length + items.logos.length === 0) {
      throw new Refusal('There are no signs or logos to back up yet.');
    }
    const title = `Hailcard back-up ${dayjs().format('YYYY-MM-DD')}`;
    await dispatch(share(BACK_UP_ID, title, items));
  };
