export type ImageSources = Record<string, never>;
