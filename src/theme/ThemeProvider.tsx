import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

type Scheme = keyof typeof PALETTES;

const SchemeContext = createContext<Scheme>('dark');

interface Props {
  mode: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ mode, children }: Props) {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <SchemeContext value={mode === 'system' ? system : mode}>
      {children}
    </SchemeContext>
  );
}

export const useScheme = (): Scheme => useContext(SchemeContext);

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Makes a hook that gives the styles for the current palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return sheetFor(scheme);
  };
  function sheetFor(scheme: Scheme) {
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  }
}
