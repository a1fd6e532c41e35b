import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Size } from '../../types/scene';
import type { Sign } from '../../types/sign';

export interface TvShow {
  title: string;
  /** As they were when sent, so the next name isn't typed in public. */
  signs: Sign[];
  index: number;
  size: Size;
}

const slice = createSlice({
  name: 'tv',
  initialState: null as TvShow | null,
  reducers: {
    tvStarted: (_, { payload }: PayloadAction<TvShow>) => payload,
    tvStopped: () => null,
    tvResized(show, { payload }: PayloadAction<Size>) {
      if (show) Object.assign(show.size, payload);
    },
    tvStepped(show, { payload: step }: PayloadAction<number>) {
      if (!show) return;
      const last = show.signs.length - 1;
      show.index = Math.max(0, Math.min(last, show.index + step));
    },
  },
  selectors: { selectTvShow: show => show },
});

export const tvReducer = slice.reducer;
export const { tvStarted, tvStopped, tvResized, tvStepped } = slice.actions;
export const { selectTvShow } = slice.selectors;
