/** Only where several copies of the app share one library: browser tabs. */
export interface Windows {
  /** Runs the job while no other window is running one. */
  exclusively<T>(job: () => Promise<T>): Promise<T>;
  /** Tells the other windows which storage keys have changed. */
  announce(keys: string[]): void;
  onAnnounce(listener: (keys: string[]) => void): void;
  /** The window is closing or reloading, and only `leaveNote` will still land. */
  onClosing(listener: () => void): void;
  /** Prompts before a close or reload, until the returned function is called. */
  confirmUnload(): () => void;
  leaveNote(text: string): void;
  readNotes(): string[];
  /** Drops this window's own note and the ones it has read. */
  clearNotes(): void;
}
