export type Incoming = Record<string, never>;
