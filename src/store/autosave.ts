import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { Library } from '../services/library/Library';
import { recordsArrived, recordsEdited } from './records';
import { saveFailed } from './slices/storageSlice';
import type { AppDispatch, RootState } from './state';
import { saveNow } from './thunks/storage';

const AUTOSAVE_MS = 500;
const RETRY_MS = 3000;

export function autosave(library: Library) {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A running timer is left alone, so steady typing can't put the save off.
  function saveAfter(delay: number, dispatch: AppDispatch) {
    timer ??= setTimeout(() => {
      timer = undefined;
      void dispatch(saveNow());
    }, delay);
  }

  listener.startListening({
    actionCreator: recordsEdited,
    effect({ payload }, { dispatch }) {
      library.edit(payload);
      saveAfter(AUTOSAVE_MS, dispatch);
    },
  });
  // The library may have mended the records it hands over.
  listener.startListening({
    actionCreator: recordsArrived,
    effect(_, { dispatch }) {
      if (library.hasEdits) saveAfter(0, dispatch);
    },
  });
  listener.startListening({
    actionCreator: saveFailed,
    effect: (_, { dispatch }) => saveAfter(RETRY_MS, dispatch),
  });
  return listener.middleware;
}
