export const MEGABYTE = 1024 * 1024;

/** Past any of these the app refuses at once; nothing is cut silently. */
export const LIMITS = {
  textLength: 500,
  layers: 100,
  undoSteps: 50,
  wordListWords: 2000,
  guestListRows: 2000,
  guestListBytes: 5 * MEGABYTE,
  logoLinkBytes: 10 * MEGABYTE,
  logoLinkMs: 15_000,
  logoBytes: 40 * MEGABYTE,
  logoPixels: 64_000_000,
  logoStoredSide: 1600,
  signFileBytes: 200 * MEGABYTE,
  signFileEntryBytes: 32 * MEGABYTE,
  // Android's SQLite cursor window fails to read a row larger than about 2 MB.
  signFileItemBytes: MEGABYTE,
  signFileItems: 25_000,
} as const;
