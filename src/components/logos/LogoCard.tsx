import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme';
import type { Logo } from '../../types/logo';
import { Card, IconButton, Text, Touchable } from '../common';
import { LogoTile } from './LogoTile';

interface Props {
  logo: Logo;
  onPress(logo: Logo): void;
  onMore(logo: Logo): void;
}

export const LogoCard = memo(function LogoCard({
  logo,
  onPress,
  onMore,
}: Props) {
  return (
    <Card>
      <Touchable
        aria-label={logo.name}
        style={styles.target}
        onPress={() => onPress(logo)}
        onLongPress={() => onMore(logo)}
      >
        <LogoTile logo={logo} style={styles.tile} />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={2}>
            {logo.name}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`More for ${logo.name}`}
        icon="ellipsis-horizontal"
        style={styles.more}
        onPress={() => onMore(logo)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  // The card clips a focus ring that is drawn outside it.
  target: { borderRadius: RADIUS.card, outlineOffset: -2 },
  tile: {
    aspectRatio: 3 / 2,
    margin: SPACE.xs,
    marginBottom: 0,
    padding: SPACE.m,
    borderRadius: RADIUS.control,
    // A long press opens the logo's menu, and not the browser's image menu.
    pointerEvents: 'none',
  },
  caption: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACE.m,
    paddingRight: TOUCH_TARGET,
  },
  more: { position: 'absolute', right: 0, bottom: 0 },
});
