import { Platform, type ViewStyle } from 'react-native';

/** For a view that moves or fades: a browser then needn't paint it each frame. */
export const LAYER: ViewStyle = {
  position: 'absolute',
  ...Platform.select({ web: { willChange: 'transform, opacity' } }),
};
