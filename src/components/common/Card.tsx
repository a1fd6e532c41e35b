import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';

interface Props extends ViewProps {
  padded?: boolean;
  highlighted?: boolean;
}

export function Card({ padded, highlighted, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        padded && styles.padded,
        highlighted && styles.highlighted,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  padded: { padding: SPACE.page, gap: SPACE.m },
  highlighted: { borderColor: palette.primary },
}));
