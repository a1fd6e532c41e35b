import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import type { Sign } from '../../types/sign';
import { Card, Icon, Text, Touchable } from '../common';
import { SignThumbnail } from '../sign';

export const TILE_WIDTH = 150;

interface Props {
  sign: Sign;
  width: number;
  /** Makes the tile a checkbox. */
  isTicked?: boolean;
  onPress(): void;
}

/** A sign to choose from a grid. */
export function SignTile({ sign, width, isTicked, onPress }: Props) {
  const isCheckbox = isTicked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={sign.title}
      aria-checked={isTicked}
      onPress={onPress}
    >
      <Card highlighted={isTicked}>
        <SignThumbnail
          placeholder
          sign={sign}
          width={width - 2}
          height={width / 2}
        />
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {sign.title}
          </Text>
          {isCheckbox && (
            <Icon
              name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
              tone={isTicked ? 'primary' : 'muted'}
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
  },
  title: { flex: 1 },
});
