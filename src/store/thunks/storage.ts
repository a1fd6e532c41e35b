import { messageFor } from '../../types/refusal';
import {
  libraryFailed,
  libraryOpened,
  saveFailed,
  saveLanded,
} from '../slices/storageSlice';
import type { Thunk } from '../state';

const READ_FAILED =
  "The device's storage didn't answer. Nothing has been changed or deleted.";

/** Resolves to whether every edit is now stored. Autosave retries if not. */
export const saveNow =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _, { library }) => {
    try {
      await library.save();
      dispatch(saveLanded());
      return true;
    } catch {
      dispatch(saveFailed());
      return false;
    }
  };

export const openLibrary =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { library }) => {
    try {
      dispatch(libraryOpened(await library.open()));
      await dispatch(saveNow());
    } catch (error) {
      dispatch(libraryFailed(messageFor(error, READ_FAILED)));
    }
  };
