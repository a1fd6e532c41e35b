import JSZip from 'jszip';
import type { SignFileContents } from './contents';
import { logoEntry, MANIFEST_ENTRY, printManifest } from './manifest';
import { checkEntrySize, checkFileSize, damagedLogo } from './refusals';
import { soundPngSize } from './soundPng';

/** Refuses at the reader's limits, so whatever is written can be opened. */
export async function writeSignFile(
  contents: SignFileContents,
): Promise<Uint8Array> {
  const zip = new JSZip();
  let unpacked = 0;
  function add(
    name: string,
    bytes: Uint8Array,
    compression: 'STORE' | 'DEFLATE',
  ) {
    checkEntrySize(bytes.length);
    checkFileSize((unpacked += bytes.length));
    zip.file(name, bytes, { compression, createFolders: false });
  }

  const manifest = new TextEncoder().encode(printManifest(contents));
  add(MANIFEST_ENTRY, manifest, 'DEFLATE');
  for (const { id, name, png } of contents.logos) {
    // A PNG is compressed already.
    add(logoEntry(id), png, 'STORE');
    if (!soundPngSize(png)) throw damagedLogo(name);
  }

  const bytes = await zip.generateAsync({ type: 'uint8array' });
  checkFileSize(bytes.length);
  return bytes;
}
