import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { expo as app } from '../../../app.json';
import icon from '../../assets/icons/tile.png';
import { SPACE } from '../../theme';
import { Text } from '../common';

export function AppIdentity() {
  return (
    <View style={styles.identity}>
      <Image source={icon} accessibilityLabel="" style={styles.icon} />
      <Text variant="title">{app.name}</Text>
      <Text variant="caption" tone="muted">
        Version {app.version}
      </Text>
      <Text tone="muted" centred>
        No account. Your signs stay on this device.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs, paddingBottom: SPACE.s },
  icon: { width: 84, height: 84, marginBottom: SPACE.s },
});
