import { View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme';
import type { Logo } from '../../types/logo';
import { LogoImage } from './LogoImage';

interface Props {
  logo: Logo;
  style: StyleProp<ViewStyle>;
}

/** A logo on the grey that shows white and black ones alike. */
export function LogoTile({ logo, style }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      <LogoImage path={logo.fileUri} style={styles.image} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tile: { backgroundColor: palette.logoTile },
  image: { flex: 1 },
}));
