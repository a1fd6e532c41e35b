import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services';
import type { Library } from '../services/library/Library';
import { bannerPresetsReducer } from './slices/bannerPresetsSlice';
import { decksReducer } from './slices/decksSlice';
import { exportsReducer } from './slices/exportsSlice';
import { gamesReducer } from './slices/gamesSlice';
import { historyReducer } from './slices/historySlice';
import { incomingReducer } from './slices/incomingSlice';
import { logoFoldersReducer } from './slices/logoFoldersSlice';
import { logosReducer } from './slices/logosSlice';
import { noticeReducer } from './slices/noticeSlice';
import { settingsReducer } from './slices/settingsSlice';
import { signsReducer } from './slices/signsSlice';
import { storageReducer } from './slices/storageSlice';
import { tvReducer } from './slices/tvSlice';
import { wordListsReducer } from './slices/wordListsSlice';

export const rootReducer = combineReducers({
  signs: signsReducer,
  decks: decksReducer,
  logos: logosReducer,
  logoFolders: logoFoldersReducer,
  exports: exportsReducer,
  wordLists: wordListsReducer,
  bannerPresets: bannerPresetsReducer,
  games: gamesReducer,
  settings: settingsReducer,
  storage: storageReducer,
  notice: noticeReducer,
  history: historyReducer,
  incoming: incomingReducer,
  tv: tvReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type ThunkTools = Services & { library: Library };
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkTools,
  UnknownAction
>;
