import type { OutsideFile } from './filePicker';

/** Files that the system hands over: open-in on a phone, a drop on a desktop. */
export interface Incoming {
  /**
   * Also reports the file that started the app. A promise rejects when its file
   * can't be fetched. Returns a function that stops listening.
   */
  listen(onFiles: (files: Promise<OutsideFile[]>) => void): () => void;
}
