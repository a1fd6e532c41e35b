import { newId } from '../../services/ids';
import type { BannerChanges, BannerPreset } from '../../types/banner';
import { recordsEdited } from '../records';
import { selectBanner } from '../slices/bannerPresetsSlice';
import { noticeShown } from '../slices/noticeSlice';
import type { Thunk } from '../state';

const put = (preset: BannerPreset) => ({ put: { bannerPresets: [preset] } });

/** Takes a whole preset too, and leaves the saved one as it is. */
export const changeBanner =
  (changes: BannerChanges): Thunk =>
  (dispatch, getState) => {
    const banner = selectBanner(getState());
    dispatch(recordsEdited(put({ ...banner, ...changes, id: banner.id })));
  };

export const savePreset = (banner: BannerPreset) =>
  recordsEdited(put({ ...banner, id: newId() }));

export const deletePreset =
  (preset: BannerPreset): Thunk =>
  dispatch => {
    dispatch(recordsEdited({ remove: { bannerPresets: [preset.id] } }));
    dispatch(noticeShown({ text: 'Preset deleted', undo: put(preset) }));
  };
