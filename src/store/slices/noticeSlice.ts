import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { toEntries } from '../../services/library/entries';
import type { RecordChange } from '../../types/records';
import { isRecordChange } from '../records';

export interface Notice {
  text: string;
  isProblem?: boolean;
  /** Offered as an Undo button. */
  undo?: RecordChange;
}

function haveRecordInCommon(first: RecordChange, second: RecordChange) {
  const secondEntries = toEntries(second);
  return [...toEntries(first).keys()].some(key => secondEntries.has(key));
}

const slice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
  // `undo` restores whole records, so it would overwrite a later change to them.
  extraReducers: builder =>
    builder.addMatcher(isRecordChange, (notice, { payload }) =>
      notice?.undo && haveRecordInCommon(notice.undo, payload) ? null : notice,
    ),
  selectors: { selectNotice: state => state },
});

export const noticeReducer = slice.reducer;
export const { noticeShown, noticeDismissed } = slice.actions;
export const { selectNotice } = slice.selectors;
