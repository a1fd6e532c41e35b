export type Picture = Record<string, never>;
