import { fileNameOf } from '../../formats/fileName';
import type { Share } from '../../services/share';
import { files } from './files';

export const share: Share = {
  async send(path) {
    const link = document.createElement('a');
    link.href = await files.uri(path);
    link.download = fileNameOf(path);
    link.click();
  },
};
