import { ScrollView, StyleSheet } from 'react-native';
import { backToFront } from '../../sign/layerEdits';
import { useAppSelector } from '../../store/hooks';
import { selectLogosById } from '../../store/slices/logosSlice';
import { TOUCH_TARGET, useLayout } from '../../theme';
import { Chip, ChipRow } from '../common';
import { KIND_ICONS, nameOfLayer } from './layerNames';
import type { LayerEditor } from './useLayerEditor';

/** From front to back, so a new layer's chip is in sight. */
export function LayerChips({ editor }: { editor: LayerEditor }) {
  const logos = useAppSelector(selectLogosById);
  // A mouse can't scroll sideways, so in a wide window the chips wrap.
  const { isWide } = useLayout();
  return (
    <ScrollView
      style={styles.rows}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
    >
      <ChipRow label="Layers" scrolls={!isWide}>
        {backToFront(editor.layers)
          .reverse()
          .map(layer => (
            <Chip
              key={layer.id}
              label={nameOfLayer(layer, logos)}
              icon={KIND_ICONS[layer.kind]}
              selected={layer === editor.selected}
              onPress={() => editor.select(layer.id)}
            />
          ))}
        <Chip
          label="Background"
          icon="color-fill-outline"
          selected={!editor.selected}
          onPress={() => editor.select(undefined)}
        />
      </ChipRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, maxHeight: 3.5 * TOUCH_TARGET },
});
