import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import type { Orientation } from '../../types/sign';
import { useServices } from '../common';
import { useIsInFront } from './useIsInFront';

/** Takes all of the glass, at full brightness, and asks for the orientation. */
export function useWholeScreen(orientation: Orientation, onEscape: () => void) {
  const { screen } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { fullBrightness } = useAppSelector(selectSettings);
  const isBright = useIsInFront() && fullBrightness;
  const escape = useEffectEvent(onEscape);

  useEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    const lock = orientation === 'auto' ? 'default' : orientation;
    navigation.setOptions({ orientation: lock });
  }, [navigation, orientation]);

  useEffect(
    () => (isFocused ? screen.fill?.(orientation, () => escape()) : undefined),
    [screen, isFocused, orientation],
  );

  useEffect(
    () => (isBright ? screen.brighten?.() : undefined),
    [screen, isBright],
  );
}
