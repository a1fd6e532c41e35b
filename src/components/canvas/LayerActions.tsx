import { StyleSheet, View } from 'react-native';
import { backToFront } from '../../sign/layerEdits';
import { SPACE, TOUCH_TARGET } from '../../theme';
import { Button, IconButton } from '../common';
import type { LayerProps } from './useLayerEditor';

export function LayerActions({ editor, layer }: LayerProps) {
  const order = backToFront(editor.layers);
  return (
    <View style={styles.row}>
      <Button
        label="Bring forward"
        variant="secondary"
        disabled={layer === order.at(-1)}
        style={styles.button}
        onPress={() => editor.restack(layer, 1)}
      />
      <Button
        label="Send back"
        variant="secondary"
        disabled={layer === order[0]}
        style={styles.button}
        onPress={() => editor.restack(layer, -1)}
      />
      <IconButton
        label="Delete layer"
        icon="trash-outline"
        variant="secondary"
        onPress={() => editor.remove(layer)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.s,
  },
});
