export type Screen = Record<string, never>;
