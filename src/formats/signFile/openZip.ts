import JSZip from 'jszip';
import { crc32, statedChecksums } from './checksums';
import { checkEntrySize, checkFileSize } from './refusals';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented, but missing from the package's types. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/**
 * Gives a function that unpacks one entry. It counts the bytes as they come,
 * since the sizes that a zip states may be false.
 */
export async function openZip(bytes: Uint8Array) {
  checkFileSize(bytes.length);
  const checksums = statedChecksums(bytes);
  const zip = await JSZip.loadAsync(bytes);
  let unpacked = 0;

  return async function unpack(name: string): Promise<Uint8Array> {
    const stream = zip.file(name)?.internalStream('uint8array');
    if (!stream) throw new Error(`${name} is missing`);
    let size = 0;
    let checksum = 0;
    const entry = await new Promise<Uint8Array>((resolve, reject) => {
      stream.on('data', chunk => {
        try {
          checkEntrySize((size += chunk.length));
          checkFileSize((unpacked += chunk.length));
          checksum = crc32(chunk, checksum);
        } catch (refusal) {
          stream.pause();
          reject(refusal);
        }
      });
      stream.accumulate().then(resolve, reject);
    });
    if (checksum !== checksums.get(name)) throw new Error(`${name} is damaged`);
    return entry;
  };
}
