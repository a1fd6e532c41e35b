import { LIMITS, MEGABYTE } from '../../constants/limits';
import { Refusal } from '../../types/refusal';

const NOT_UTF8 =
  "This file isn't UTF-8. Save it as CSV UTF-8, or paste the cells.";
const WORKBOOK =
  'This is a workbook or a document. Open it, copy the names and paste the cells here.';
const NOT_A_LIST =
  "This file isn't a plain list. Choose a CSV, TSV or text file, or paste the names.";

// Office files are zip archives; the older ones, compound files.
const OFFICE_START = /^(PK\x03\x04|\xd0\xcf\x11\xe0)/;
const OTHER_FORMAT_START =
  /^(\xef\xbb\xbf)?\s*(%PDF|\x89PNG|\xff\xd8|\{\\rtf|<(\?xml|!doctype|html|table)|BEGIN:V|[[{]\s*["{])/i;

export function checkSize(bytes: number): void {
  if (bytes <= LIMITS.guestListBytes) return;
  const limit = LIMITS.guestListBytes / MEGABYTE;
  throw new Refusal(`That list is too large. The limit is ${limit} MB.`);
}

/** The text of a guest-list file. */
export function decode(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, 32));
  if (OFFICE_START.test(start)) throw new Refusal(WORKBOOK);
  if (OTHER_FORMAT_START.test(start)) throw new Refusal(NOT_A_LIST);
  // UTF-16 can pass for UTF-8 with a zero beside each letter.
  if (bytes.includes(0)) throw new Refusal(NOT_UTF8);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Refusal(NOT_UTF8, { cause });
  }
}
