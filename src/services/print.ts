export type Print = Record<string, never>;
