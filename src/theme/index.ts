export * from './metrics';
export type { ColourRole, Palette } from './palette';
export * from './ThemeProvider';
export * from './useLayout';
