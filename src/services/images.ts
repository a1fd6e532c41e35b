export type Images = Record<string, never>;
