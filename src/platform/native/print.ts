import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import printer from 'react-native-print';
import { fileNameOf } from '../../formats/fileName';
import type { Print } from '../../services/print';

export const print: Print = {
  async open(path, isLandscape) {
    await printer.print({
      // Android would try to download a file:// address.
      filePath: `${DocumentDirectoryPath}/${path}`,
      jobName: fileNameOf(path),
      // Left out, iOS keeps the value from the last job.
      isLandscape,
    });
  },
};
