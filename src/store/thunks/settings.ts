import type { Settings } from '../../types/settings';
import { recordsEdited } from '../records';
import { selectSettings } from '../slices/settingsSlice';
import type { Thunk } from '../state';

export const changeSettings =
  (changes: Partial<Settings>): Thunk =>
  (dispatch, getState) => {
    const settings = { ...selectSettings(getState()), ...changes };
    dispatch(recordsEdited({ put: { settings: [settings] } }));
  };
