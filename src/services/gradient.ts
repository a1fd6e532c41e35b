export type Gradient = Record<string, never>;
