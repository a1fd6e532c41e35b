import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordChange } from '../../types/records';

export interface Notice {
  text: string;
  isProblem?: boolean;
  /** Offered as an Undo button. */
  undo?: RecordChange;
}

const slice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
  selectors: { selectNotice: state => state },
});

export const noticeReducer = slice.reducer;
export const { noticeShown, noticeDismissed } = slice.actions;
export const { selectNotice } = slice.selectors;
