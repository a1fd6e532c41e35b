import type { ItemRef } from '../../types/routes';
import type { Size } from '../../types/scene';
import { selectDeck } from '../slices/decksSlice';
import { noticeShown } from '../slices/noticeSlice';
import { selectSettings } from '../slices/settingsSlice';
import { selectSign } from '../slices/signsSlice';
import {
  selectTvShow,
  tvResized,
  tvStarted,
  tvStopped,
  type TvShow,
} from '../slices/tvSlice';
import type { Thunk } from '../state';
import { problemShown } from './notices';
import { prepareScenes } from './scenes';

/** Resolves to whether there was a TV to send to. */
export const sendToTv =
  ({ kind, id }: ItemRef): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { tv }) => {
    const size = await tv.open();
    if (!size) return false;
    const deck = kind === 'deck' ? selectDeck(getState(), id) : undefined;
    const signs = (deck?.signIds ?? [id]).flatMap(
      signId => selectSign(getState(), signId) ?? [],
    );
    const title = (deck ?? signs[0])?.title ?? '';
    dispatch(tvStarted({ title, signs, index: 0, size }));
    return true;
  };

export const drawOnTv =
  (show: TvShow): Thunk<Promise<void>> =>
  async (dispatch, getState, { tv }) => {
    const sign = show.signs[show.index];
    if (!sign) return;
    try {
      const { sceneOf } = await dispatch(prepareScenes([sign]));
      if (selectTvShow(getState()) !== show) return;
      const { keepAwake } = selectSettings(getState());
      await tv.show({ scene: sceneOf(sign, show.size), keepAwake });
    } catch (error) {
      dispatch(problemShown(error, "The sign couldn't be shown on the TV."));
    }
  };

export const stopTv =
  (): Thunk =>
  (dispatch, _, { tv }) => {
    tv.close();
    dispatch(tvStopped());
  };

export const followTv =
  (size: Size | undefined): Thunk =>
  (dispatch, getState) => {
    if (size) dispatch(tvResized(size));
    else if (selectTvShow(getState())) {
      dispatch(stopTv());
      dispatch(noticeShown({ text: 'The TV was disconnected.' }));
    }
  };
