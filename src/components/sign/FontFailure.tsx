import { View } from 'react-native';
import { FONT_FAILED } from '../../services/FontShelf';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Button, Message } from '../common';

export function FontFailure({ retry }: { retry(): void }) {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <Message text={FONT_FAILED}>
        <Button label="Try again" variant="plain" onPress={retry} />
      </Message>
    </View>
  );
}

// The message is tinted, so it needs the theme's ground on a sign of any colour.
const useStyles = themedStyles(palette => ({
  ground: {
    alignSelf: 'stretch',
    margin: SPACE.page,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
}));
