import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { Library } from '../services/library/Library';
import { autosave } from './autosave';
import { recordsArrived } from './records';
import { rootReducer, type ThunkTools } from './state';

export function createAppStore(services: Services) {
  const library: Library = new Library(services, change => {
    store.dispatch(recordsArrived(change));
  });
  const tools: ThunkTools = { ...services, library };
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: tools },
        // Both walk the whole library on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(autosave(library)),
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
