import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Reading } from '../../types/motion';
import { useServices } from '../common';

const SILENT_FOR_MS = 1000;

/** Folds the accelerometer's readings into a value that animations can follow. */
export function useSensor<State>(
  isNeeded: boolean,
  follow: (last: State | null, reading: Reading, isLandscape: boolean) => State,
) {
  const { motion } = useServices();
  const state = useSharedValue<State | null>(null);
  const [isSilent, setIsSilent] = useState(false);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  useEffect(() => {
    if (!isNeeded) return;
    let last: State | null = null;
    const timer = setTimeout(() => setIsSilent(true), SILENT_FOR_MS);
    const stop = motion.watch(reading => {
      // The first reading can come late, once a permission has been granted.
      if (!last) {
        clearTimeout(timer);
        setIsSilent(false);
      }
      last = follow(last, reading, isLandscape);
      state.set(last);
    });
    return () => {
      clearTimeout(timer);
      stop();
      state.set(null);
    };
  }, [isNeeded, follow, isLandscape, motion, state]);

  return { state, isUnavailable: isNeeded && isSilent };
}
