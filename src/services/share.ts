export interface Share {
  /** Hands a stored file to the share sheet, or downloads it in a browser. */
  send(path: string): Promise<void>;
}
