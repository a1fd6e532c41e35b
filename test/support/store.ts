import { createAppStore } from '../../src/store';
import { openLibrary } from '../../src/store/thunks/storage';
import { standInServices } from '../standIns';

/** Starts the app's store. Pass the same services again for a restart. */
export async function startStore(services = standInServices()) {
  const store = createAppStore(services);
  await store.dispatch(openLibrary());
  return { ...store, services };
}
