import { splitGraphemes } from 'unicode-segmenter/grapheme';

// At three bytes each, this leaves room in the 255 that file systems allow.
const MAX_LENGTH = 80;
// Direction marks go too: they can make "gnp.exe" read as "exe.png".
const UNSAFE = /[\p{Cc}\p{Cs}\p{Bidi_Control}/\\:*?"<>|%#\s]+/gu;
const DOTS_AT_ENDS = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

/** A title as a file name, without its extension, that every system accepts. */
export function safeFileName(title: string): string {
  const cleaned = title.replace(UNSAFE, ' ').replace(DOTS_AT_ENDS, '');
  let name = '';
  for (const letter of splitGraphemes(cleaned)) {
    if (name.length + letter.length > MAX_LENGTH) break;
    name += letter;
  }
  return (
    name.replace(DOTS_AT_ENDS, '').replace(WINDOWS_DEVICE, '$1_') || 'Hailcard'
  );
}

export const fileNameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);
