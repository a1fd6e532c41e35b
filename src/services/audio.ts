export type Audio = Record<string, never>;
