import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { ThemeProvider } from '../../theme';

export function ChosenTheme({ children }: { children: ReactNode }) {
  const mode = useAppSelector(state => selectSettings(state).theme);
  return <ThemeProvider mode={mode}>{children}</ThemeProvider>;
}
