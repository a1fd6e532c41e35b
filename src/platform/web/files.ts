import { createStore, del, get, keys, set } from 'idb-keyval';
import { mediaTypeOf, type FileStore } from '../../services/files';

const store = createStore('hailcard-files', 'files');
const addresses = new Map<string, string>();

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
}

export const files: FileStore = {
  write: (path, bytes) =>
    set(
      path,
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mediaTypeOf(path) }),
      store,
    ),
  read: async path => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  async remove(path) {
    await del(path, store);
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
  },
  list: async folder =>
    (await keys<string>(store)).filter(path => path.startsWith(`${folder}/`)),
  async uri(path) {
    const known = addresses.get(path);
    if (known) return known;
    const blob = await blobAt(path);
    const address = addresses.get(path) ?? URL.createObjectURL(blob);
    addresses.set(path, address);
    return address;
  },
};
