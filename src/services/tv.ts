export type Tv = Record<string, never>;
