import type { ImageSources } from '../../services/imageSources';
import { Refusal } from '../../types/refusal';
import { filePicker, outsideFile } from './filePicker';

const CLIPBOARD_DENIED =
  "The browser didn't share the clipboard. Allow it for this site, or paste with Ctrl+V or ⌘V.";

/** What browsers call pasted pixels that never were a file. */
const NAMELESS = 'image.png';

async function clipboardImage() {
  for (const item of await navigator.clipboard.read()) {
    const type = item.types.find(type => type.startsWith('image/'));
    if (type) return { read: () => item.getType(type) };
  }
  return null;
}

/** Rejects in the browsers that ask the user at every reading. */
async function mayReadUnasked() {
  const name = 'clipboard-read' as PermissionName;
  return (await navigator.permissions.query({ name })).state === 'granted';
}

/** Copied cells and rich text come with a picture of themselves. */
const isTextForField = ({ target, clipboardData }: ClipboardEvent) =>
  target instanceof HTMLInputElement &&
  clipboardData?.types.includes('text/plain');

export const imageSources: ImageSources = {
  pickPhoto: () => filePicker.pick('image'),

  async readClipboard() {
    try {
      const image = await clipboardImage();
      return image && outsideFile(await image.read(), '');
    } catch (cause) {
      throw new Refusal(CLIPBOARD_DENIED, { cause });
    }
  },

  watchClipboard(listener) {
    const report = async () => {
      if (await mayReadUnasked()) listener((await clipboardImage()) !== null);
    };
    const check = () => void report().catch(() => undefined);
    check();
    addEventListener('focus', check);
    navigator.clipboard?.addEventListener('clipboardchange', check);
    return () => {
      removeEventListener('focus', check);
      navigator.clipboard?.removeEventListener('clipboardchange', check);
    };
  },

  watchPastes(listener) {
    function onPaste(event: ClipboardEvent) {
      if (isTextForField(event)) return;
      for (const file of event.clipboardData?.files ?? []) {
        listener(outsideFile(file, file.name === NAMELESS ? '' : file.name));
      }
    }
    addEventListener('paste', onPaste);
    return () => removeEventListener('paste', onPaste);
  },
};
