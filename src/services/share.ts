export type Share = Record<string, never>;
