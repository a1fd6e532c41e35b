import { createAppStore } from '../../src/store';
import { openLibrary } from '../../src/store/thunks/storage';
import { standInServices } from '../standIns';

/** Starts the app's store. Pass the same services again for a restart. */
export async function startStore(services = standInServices()) {
  const store = createAppStore(services);
  await store.dispatch(openLibrary());
  return { ...store, services };
}

/** Stand-ins that already store these records, and these bytes by path. */
export function servicesHolding(records, files = {}) {
  const services = standInServices();
  for (const [kind, list] of Object.entries(records)) {
    for (const record of list) {
      const key = `${kind}:${record.id}`;
      services.keyValue.texts.set(key, JSON.stringify(record));
    }
  }
  for (const [path, bytes] of Object.entries(files)) {
    services.files.contents.set(path, bytes);
  }
  return services;
}
