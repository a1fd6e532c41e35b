import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsAppActive(): boolean {
  const [state, setState] = useState(() => AppState.currentState);
  useEffect(() => {
    const watch = AppState.addEventListener('change', setState);
    return () => watch.remove();
  }, []);
  return state !== 'background' && state !== 'inactive';
}

/** False under another screen, which leaves this one mounted, or another app. */
export function useIsInFront(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
