import { Refusal } from '../types/refusal';
import type { OutsideFile } from './filePicker';

/** Shown with a button that opens the system settings. */
export class PhotosDenied extends Refusal {
  constructor() {
    super("Hailcard isn't allowed to see your photos.");
  }
}

/** The photo library and the clipboard. Each watcher returns how to stop it. */
export interface ImageSources {
  /** Null when the user cancels. */
  pickPhoto(): Promise<OutsideFile | null>;
  /** Null when the clipboard holds no image. */
  readClipboard(): Promise<OutsideFile | null>;
  /** Reports now and on changes, where it can tell without asking the user. */
  watchClipboard(listener: (hasImage: boolean) => void): () => void;
  /** Files pasted with the keyboard, on a desktop. */
  watchPastes?(listener: (file: OutsideFile) => void): () => void;
}
