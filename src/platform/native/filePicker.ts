import {
  CachesDirectoryPath,
  copyFile,
  pickFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import type { FilePicker, OutsideFile } from '../../services/filePicker';
import { newId } from '../../services/ids';
import { fileUrl, removeIfThere } from './files';

/** iOS lets a picked file be copied, but not read where it is. */
export async function copyIn(from: string, name: string): Promise<OutsideFile> {
  const copy = `${CachesDirectoryPath}/${newId()}`;
  const release = () => removeIfThere(copy);
  try {
    await copyFile(from, copy);
    const { size } = await stat(copy);
    return { name, size, read: () => new File(fileUrl(copy)).bytes(), release };
  } catch (error) {
    await release();
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pick() {
    const [picked] = await pickFile({ mimeTypes: ['*/*'] });
    return picked ? copyIn(picked, '') : null;
  },
};
