/** How a screen follows and stops a long export. */
export interface Job {
  signal: AbortSignal;
  /** From 0 to 1, then undefined once there is nothing left to wait for. */
  onProgress(share: number | undefined): void;
}

export function stopIfCancelled({ signal }: Job): void {
  if (signal.aborted) throw new Error('The export was cancelled.');
}
