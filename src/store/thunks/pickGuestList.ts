import { checkSize, decode } from '../../formats/guestList/decode';
import type { Thunk } from '../state';

export interface ListFile {
  name: string;
  text: string;
}

/** Lets the user choose a guest list. Null when they cancel. */
export const pickGuestList =
  (): Thunk<Promise<ListFile | null>> =>
  async (_, __, { filePicker }) => {
    const file = await filePicker.pick('any');
    if (!file) return null;
    try {
      checkSize(file.size);
      return { name: file.name, text: decode(await file.read()) };
    } finally {
      await file.release();
    }
  };
