export type Motion = Record<string, never>;
