import { recordsEdited } from '../../src/store/records';
import { selectLibrary } from '../../src/store/signFileItems';
import {
  importPreviewed,
  previewSignFile,
} from '../../src/store/thunks/importSignFile';
import { saveNow } from '../../src/store/thunks/storage';
import { aPng } from '../support/signFiles';
import { startStore } from '../support/store';

/** The app's store holding these records, with a PNG for each logo. */
export async function aDevice(records = {}, services = undefined) {
  const store = await startStore(services);
  const { files, share } = store.services;
  for (const { fileUri, width, height } of records.logos ?? []) {
    files.contents.set(fileUri, aPng(width, height));
  }
  store.dispatch(recordsEdited({ put: records }));
  await store.dispatch(saveNow());
  return {
    ...store,
    library: () => selectLibrary(store.getState()),
    pngAt: path => Buffer.from(files.contents.get(path)).toString('base64'),
    async send(thunk) {
      await store.dispatch(thunk);
      return files.contents.get(share.sent.at(-1));
    },
    async receive(bytes) {
      const contents = await store.dispatch(previewSignFile(bytes));
      await store.dispatch(importPreviewed(contents));
    },
  };
}
