import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { fullName } from '../../sign/titles';
import { SPACE, TOUCH_TARGET } from '../../theme';
import type { Sign } from '../../types/sign';
import { Card, Icon, IconButton, Text, Touchable } from '../common';
import { SmallSign } from './SmallSign';

// On a narrower screen the name needs the room, and Display is in the menu.
const ROOM_FOR_DISPLAY = 375;

export const slideName = (sign: Sign) => fullName(sign) || sign.title;

interface Props {
  sign: Sign;
  index: number;
  /** With the gap to the next row. */
  height: number;
  onMore(index: number): void;
}

export const SlideRow = memo(function SlideRow(props: Props) {
  const { sign, index, height } = props;
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const hasDisplayButton = useWindowDimensions().width >= ROOM_FOR_DISPLAY;
  const name = slideName(sign);
  const openMenu = () => props.onMore(index);
  return (
    <Card style={[styles.row, { height: height - SPACE.s }]}>
      <View
        aria-hidden
        testID="drag-handle"
        style={styles.handle}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
      >
        <Text variant="small" tone="muted">
          {index + 1}
        </Text>
        <Icon name="reorder-two" tone="muted" />
      </View>
      <Touchable
        aria-label={`Edit ${name}`}
        style={styles.sign}
        onPress={() => navigation.navigate('QuickEditor', { signId: sign.id })}
        onLongPress={openMenu}
      >
        <SmallSign sign={sign} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {!!sign.detailText && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {sign.detailText}
            </Text>
          )}
        </View>
      </Touchable>
      {hasDisplayButton && (
        <IconButton
          label={`Display ${name}`}
          icon="expand-outline"
          onPress={() => navigation.navigate('Display', { signId: sign.id })}
        />
      )}
      <IconButton
        label={`More for ${name}`}
        icon="ellipsis-vertical"
        onPress={openMenu}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACE.s },
  handle: {
    width: TOUCH_TARGET,
    cursor: 'pointer',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    // A browser would scroll the list, or select text, in place of the drag.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  sign: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  words: { flex: 1 },
});
