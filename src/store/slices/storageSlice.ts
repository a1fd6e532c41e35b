import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageState {
  isOpen: boolean;
  /** Why the library could not be opened. */
  failure: string | null;
  unreadableCount: number;
  isSaveFailing: boolean;
}

const initialState: StorageState = {
  isOpen: false,
  failure: null,
  unreadableCount: 0,
  isSaveFailing: false,
};

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    libraryOpened(state, { payload }: PayloadAction<number>) {
      state.isOpen = true;
      state.failure = null;
      state.unreadableCount = payload;
    },
    libraryFailed(state, { payload }: PayloadAction<string>) {
      state.failure = payload;
    },
    saveLanded(state) {
      state.isSaveFailing = false;
    },
    saveFailed(state) {
      state.isSaveFailing = true;
    },
  },
  selectors: { selectStorage: state => state },
});

export const storageReducer = slice.reducer;
export const { libraryOpened, libraryFailed, saveLanded, saveFailed } =
  slice.actions;
export const { selectStorage } = slice.selectors;
