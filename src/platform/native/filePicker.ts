import { copyFile } from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { LIMITS } from '../../constants/limits';
import type { FilePicker, OutsideFile } from '../../services/filePicker';
import { adopt, pathOf, temporaryFile } from './temporaryFiles';

/**
 * Copies a path or a `content://` URI to the cache, since another app's leave
 * to read may end and the size it states may be missing.
 */
export async function copyIn(from: string, name: string): Promise<OutsideFile> {
  const original = from.startsWith('content://') ? new File(from) : null;
  const size = original?.size ?? 0;
  // No caller takes a file this large, so a film is refused without a copy.
  if (original && size > LIMITS.signFileBytes) {
    const read = () => original.bytes();
    return { name, size, read, release: async () => undefined };
  }
  return temporaryFile(path => copyFile(from, path), name);
}

/** A document's URI ends in its path ("primary:acme.png") or in a number. */
const nameOfDocument = ({ name }: File) =>
  /^(?:[\w-]+:)?(.+\.\w{2,4})$/.exec(name)?.[1] ?? '';

// The picker of react-native-fs gives iOS a bookmark with no file name in it,
// and can't filter by "image/*" there.
export const filePicker: FilePicker = {
  async pick(kind) {
    const mimeTypes = [kind === 'image' ? 'image/*' : '*/*'];
    const { result } = await File.pickFileAsync({ mimeTypes });
    if (!result) return null;
    // iOS hands over a copy; Android, the user's own file.
    return Platform.OS === 'ios'
      ? adopt(pathOf(result.uri), result.name)
      : copyIn(result.uri, nameOfDocument(result));
  },
};
