import type { Face } from '../sign/families';

/** The font files that ship with the app. */
export interface FontFiles {
  read(face: Face): Promise<Uint8Array>;
}
