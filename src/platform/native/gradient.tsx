import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { Gradient } from '../../services/gradient';

// Childless, since the old-architecture interop can misplace its children.
export const gradient: Gradient = ({ colours, angle }) => (
  <LinearGradient
    useAngle
    angle={angle}
    colors={colours}
    style={StyleSheet.absoluteFill}
  />
);
