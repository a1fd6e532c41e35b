export interface ResponseHead {
  status: number;
  /** Takes a lower-case name. */
  header(name: string): string | null | undefined;
}

/** Follows a download, and may stop it at any point through `signal`. */
export interface DownloadWatcher {
  signal: AbortSignal;
  onHead(head: ResponseHead): void;
  onProgress(bytesSoFar: number): void;
}

/** The app's only use of the network. */
export interface Download {
  /** True only when the device is known to have no connection. */
  isOffline(): Promise<boolean>;
  /** Reports the head before it resolves, and leaves no file behind. */
  get(url: string, watcher: DownloadWatcher): Promise<Uint8Array>;
}
