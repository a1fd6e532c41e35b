import { ScrollView, StyleSheet } from 'react-native';
import { backToFront } from '../../sign/layerEdits';
import { useAppSelector } from '../../store/hooks';
import { selectLogosById } from '../../store/slices/logosSlice';
import { TOUCH_TARGET } from '../../theme';
import { Chip, ChipRow } from '../common';
import { KIND_ICONS, nameOfLayer } from './layerNames';
import type { LayerEditor } from './useLayerEditor';

/** The default selection, then the layers in descending z order (newest first). */
export function LayerChips({ editor }: { editor: LayerEditor }) {
  const logos = useAppSelector(selectLogosById);
  return (
    <ScrollView
      style={styles.rows}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
    >
      <ChipRow label="Layers" scrolls>
        <Chip
          label="Background"
          icon="color-fill-outline"
          selected={!editor.selected}
          onPress={() => editor.select(undefined)}
        />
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
      </ChipRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, maxHeight: 3.5 * TOUCH_TARGET },
});
