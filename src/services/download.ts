export type Download = Record<string, never>;
