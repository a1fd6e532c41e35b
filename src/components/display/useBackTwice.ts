import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

const SECOND_PRESS_MS = 2000;

/**
 * A grip can brush Android's Back gesture, so leaving takes two.
 * Returns whether the second is awaited.
 */
export function useBackTwice(onExit: () => void): boolean {
  const isFocused = useIsFocused();
  const [isArmed, setIsArmed] = useState(false);
  const press = useEffectEvent(() => (isArmed ? onExit() : setIsArmed(true)));

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => watch.remove();
  }, [isFocused]);

  useEffect(() => {
    if (!isArmed) return undefined;
    const timer = setTimeout(() => setIsArmed(false), SECOND_PRESS_MS);
    return () => clearTimeout(timer);
  }, [isArmed]);

  return isArmed;
}
