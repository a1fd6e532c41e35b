import { Buffer } from 'node:buffer';

/** A phone's files by path or `content://` URI, behind both file libraries. */
export const disk = new Map();

function bytesAt(path) {
  if (!disk.has(path)) throw new Error(`ENOENT: ${path}`);
  return disk.get(path);
}

/** For `@dr.pogodin/react-native-fs`, which decodes no URL. */
export const reactNativeFs = {
  CachesDirectoryPath: '/My Phone/Caches',
  DocumentDirectoryPath: '/My Phone/Documents',
  mkdir: async () => undefined,
  exists: async path => disk.has(path),
  stat: async path => ({ size: bytesAt(path).length }),
  copyFile: async (from, to) => void disk.set(to, bytesAt(from)),
  async unlink(path) {
    bytesAt(path);
    disk.delete(path);
  },
};

/** For `expo-file-system`, which takes URLs. */
export class File {
  static pickFileAsync = jest.fn();

  constructor(uri) {
    this.uri = uri;
    this.name = decodeURIComponent(uri).split('/').at(-1);
    this.path = uri.startsWith('file://')
      ? decodeURIComponent(uri.slice(7))
      : uri;
  }
  get size() {
    return disk.get(this.path)?.length ?? null;
  }
  async bytes() {
    return bytesAt(this.path);
  }
  write(content, { encoding } = {}) {
    disk.set(this.path, new Uint8Array(Buffer.from(content, encoding)));
  }
}
