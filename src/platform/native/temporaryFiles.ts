import { CachesDirectoryPath, stat } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import type { OutsideFile } from '../../services/filePicker';
import { newId } from '../../services/ids';
import { fileUrl, removeIfThere } from './files';

/** react-native-fs takes `file://` off a URL, but doesn't decode the rest. */
export const pathOf = (url: string) =>
  decodeURIComponent(url.replace(/^file:\/\//, ''));

/** Takes over a copy that was made for the app: releasing it deletes it. */
export async function adopt(path: string, name = ''): Promise<OutsideFile> {
  return {
    name,
    size: (await stat(path)).size,
    read: () => new File(fileUrl(path)).bytes(),
    release: () => removeIfThere(path),
  };
}

/** A new file in the cache. If `write` fails, nothing of it stays. */
export async function temporaryFile(
  write: (path: string) => unknown,
  name = '',
): Promise<OutsideFile & { url: string }> {
  const path = `${CachesDirectoryPath}/${newId()}`;
  try {
    await write(path);
    return { ...(await adopt(path, name)), url: fileUrl(path) };
  } catch (error) {
    await removeIfThere(path);
    throw error;
  }
}

export const readOnce = (file: OutsideFile) =>
  file.read().finally(file.release);
