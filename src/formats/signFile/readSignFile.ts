import { messageFor, Refusal } from '../../types/refusal';
import type { SignFileContents } from './contents';
import { logoEntry, MANIFEST_ENTRY, parseManifest } from './manifest';
import { openZip } from './openZip';
import { UNREADABLE } from './refusals';
import { soundPngSize } from './soundPng';

async function read(bytes: Uint8Array): Promise<SignFileContents> {
  const unpack = await openZip(bytes);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const items = parseManifest(decoder.decode(await unpack(MANIFEST_ENTRY)));
  const logos = [];
  for (const logo of items.logos) {
    const png = await unpack(logoEntry(logo.id));
    const size = soundPngSize(png);
    if (!size) throw new Error('A logo is not a sound PNG');
    logos.push({ ...logo, ...size, png });
  }
  return { ...items, logos };
}

/** Gives everything in the file, checked, or rejects with a refusal. */
export const readSignFile = (bytes: Uint8Array): Promise<SignFileContents> =>
  read(bytes).catch((cause: unknown) => {
    throw new Refusal(messageFor(cause, UNREADABLE), { cause });
  });
