import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The screens that show a file from outside. */
export type FileRoute = 'Import' | 'PdfViewer';

interface Arrival {
  id: string;
  route: FileRoute;
  bytes: Uint8Array;
}

const initialState: Partial<Record<FileRoute, Arrival>> = {};

const slice = createSlice({
  name: 'incoming',
  initialState,
  reducers: {
    fileArrived(state, { payload }: PayloadAction<Arrival>) {
      state[payload.route] = payload;
    },
    fileClosed(state, { payload }: PayloadAction<FileRoute>) {
      delete state[payload];
    },
  },
  selectors: { selectArrival: (state, route: FileRoute) => state[route] },
});

export const incomingReducer = slice.reducer;
export const { fileArrived, fileClosed } = slice.actions;
export const { selectArrival } = slice.selectors;
