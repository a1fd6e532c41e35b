import type { FilePicker, OutsideFile } from '../../services/filePicker';

export const outsideFile = (blob: Blob, name: string): OutsideFile => ({
  name,
  size: blob.size,
  read: async () => new Uint8Array(await blob.arrayBuffer()),
  release: async () => undefined,
});

export const filePicker: FilePicker = {
  pick: kind =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      if (kind === 'image') input.accept = 'image/*';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? outsideFile(file, file.name) : null);
      };
      input.click();
    }),
};
