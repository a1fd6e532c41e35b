import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../common';

/** Hears the keyboard while this screen is on top. Return true for a used key. */
export function useKeys(onKey: (key: string) => boolean | void) {
  const { screen } = useServices();
  const isFocused = useIsFocused();
  const hear = useEffectEvent(onKey);
  useEffect(
    () => (isFocused ? screen.onKey?.(key => hear(key)) : undefined),
    [screen, isFocused],
  );
}
