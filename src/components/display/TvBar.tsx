import { useNavigation } from '@react-navigation/native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, Text, Touchable } from '../common';

/** The way back to the remote. It sits under the screen, and so covers nothing. */
export function TvBar({ title }: { title: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['left', 'bottom', 'right']} style={styles.bar}>
      <Touchable
        aria-label={`On TV: ${title}. Remote`}
        style={styles.row}
        onPress={() => navigation.navigate('TvRemote')}
      >
        <Icon name="tv" tone="primary" />
        <Text variant="label" numberOfLines={1} style={styles.title}>
          On TV: {title}
        </Text>
        <Text variant="label" tone="primary">
          Remote
        </Text>
      </Touchable>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(palette => ({
  bar: { backgroundColor: palette.primaryTint },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.page,
  },
  title: { flex: 1 },
}));
