import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/state';

/** Holds still on a covered screen, so typing in front of it costs nothing. */
export function useSelectorWhileFocused<T>(select: (state: RootState) => T): T {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const held = useMemo(
    () => (isFocused ? undefined : store.getState()),
    [isFocused, store],
  );
  return useAppSelector(state => select(held ?? state));
}
