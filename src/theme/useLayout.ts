import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './metrics';

const SHORT_BELOW = 500;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  // A phone on its side, and not an upright one shortened by its keyboard.
  const isShort = height < SHORT_BELOW && width > SHORT_BELOW;
  return { isWide, isShort, isSideBySide: isWide || isShort };
}
