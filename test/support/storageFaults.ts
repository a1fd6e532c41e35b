import { standInServices } from '../standIns';
import { filesStandIn } from '../standIns/files';
import { keyValueStandIn } from '../standIns/keyValue';

/** Returns new services that hold a copy of the given records and files. */
export const cloneStorage = ({ keyValue, files }) => ({
  ...standInServices(),
  keyValue: keyValueStandIn(new Map(keyValue.texts)),
  files: filesStandIn(new Map(files.contents)),
});

/**
 * Routes every storage mutation through `interceptor(write, writeNumber)`.
 * Calling `write` performs the mutation. `writeNumber` starts at 1.
 */
export function interceptWrites({ keyValue, files }, interceptor) {
  let writeCount = 0;
  for (const [store, methodName] of [
    [keyValue, 'setMany'],
    [keyValue, 'removeMany'],
    [files, 'write'],
    [files, 'remove'],
  ]) {
    const originalMethod = store[methodName];
    store[methodName] = (...args) =>
      interceptor(() => originalMethod(...args), ++writeCount);
  }
}
