/** A file from outside the app. Its size is known before it is read. */
export interface OutsideFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
  /** Deletes any temporary copy. Call it once done, whatever the outcome. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Null when the user cancels. Files are told apart by content afterwards. */
  pick(kind: 'image' | 'any'): Promise<OutsideFile | null>;
}
