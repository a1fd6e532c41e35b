import { useEffect, useState } from 'react';
import { Refusal } from '../../types/refusal';
import { ActionMenu, useServices } from '../common';
import type { ImportImage } from './useLogoImport';

const NOTHING_COPIED = 'There is no image on the clipboard.';

interface Props {
  importImage: ImportImage;
  onLink(): void;
  onClose(): void;
}

export function ImportSheet({ importImage, onLink, onClose }: Props) {
  const { filePicker, imageSources } = useServices();
  const [mayHaveImage, setMayHaveImage] = useState(true);
  useEffect(() => imageSources.watchClipboard(setMayHaveImage), [imageSources]);

  async function copiedImage() {
    const file = await imageSources.readClipboard();
    if (!file) throw new Refusal(NOTHING_COPIED);
    return file;
  }

  return (
    <ActionMenu
      title="Import a logo"
      actions={[
        {
          label: 'Photos',
          icon: 'images-outline',
          detail: 'From your photo library',
          run: () => importImage('photos', imageSources.pickPhoto()),
        },
        {
          label: 'Files',
          icon: 'folder-open-outline',
          detail: 'A transparent PNG looks best',
          run: () => importImage('files', filePicker.pick('image')),
        },
        {
          label: 'Link',
          icon: 'link-outline',
          detail: 'From an image’s web address',
          run: onLink,
        },
        {
          label: 'Clipboard',
          icon: 'clipboard-outline',
          detail: mayHaveImage ? 'The image you copied' : 'Copy an image first',
          disabled: !mayHaveImage,
          run: () => importImage('clipboard', copiedImage()),
        },
      ]}
      onClose={onClose}
    />
  );
}
