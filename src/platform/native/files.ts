import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import type { FileStore } from '../../services/files';

const absolute = (path: string) => `${DocumentDirectoryPath}/${path}`;
const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/'));

export const fileUrl = (absolutePath: string) =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

export async function removeIfThere(absolutePath: string) {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

async function list(folder: string): Promise<string[]> {
  if (!(await exists(absolute(folder)))) return [];
  const entries = await readDir(absolute(folder));
  const paths = entries.map(entry => {
    const path = `${folder}/${entry.name}`;
    return entry.isDirectory() ? list(path) : [path];
  });
  return (await Promise.all(paths)).flat();
}

// Bytes pass through expo-file-system: react-native-fs moves them as base64,
// which takes seconds per megabyte without a JIT.
export const files: FileStore = {
  async write(path, bytes) {
    await mkdir(absolute(folderOf(path)), {
      NSURLIsExcludedFromBackupKey: true,
    });
    try {
      new File(fileUrl(absolute(path))).write(bytes);
    } catch (error) {
      await removeIfThere(absolute(path));
      throw error;
    }
  },
  read: async path => new File(fileUrl(absolute(path))).bytes(),
  remove: path => removeIfThere(absolute(path)),
  list,
  uri: async path => fileUrl(absolute(path)),
};
