export interface Print {
  /** Opens the system's print dialog on a stored PDF. */
  open(path: string, isLandscape: boolean): Promise<void>;
}
