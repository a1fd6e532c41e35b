export const LOGO_FOLDER = 'logos';
export const EXPORT_FOLDER = 'exports';

/** The app's documents folder. Every path is relative to it. */
export interface FileStore {
  /** Takes a path that is not in use. A failed write leaves no file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** Does nothing when the file is already gone. */
  remove(path: string): Promise<void>;
  /** The paths of all files under a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** An address that images, viewers and the share sheet can open. */
  uri(path: string): Promise<string>;
}

export function mediaTypeOf(path: string): string {
  if (path.endsWith('.png')) return 'image/png';
  if (path.endsWith('.pdf')) return 'application/pdf';
  return 'application/octet-stream';
}
