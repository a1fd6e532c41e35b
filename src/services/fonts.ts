export type FontFiles = Record<string, never>;
