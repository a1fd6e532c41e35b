import { StyleSheet, View } from 'react-native';
import { pickedFamily, SIGN_FONTS } from '../../sign/families';
import { fieldOf } from '../../sign/layerEdits';
import { SPACE } from '../../theme';
import type { Layer } from '../../types/sign';
import { Chip, Field, Select, Text } from '../common';
import { AlignChips } from './AlignChips';
import { ROLE_NAMES } from './layerNames';
import type { LayerProps } from './useLayerEditor';

const FONTS = SIGN_FONTS.map(family => ({ label: family, value: family }));
const SIZES = [12, 16, 20, 24, 32, 40, 48, 60, 72, 96, 120, 150, 180, 240, 320];

const sizesWith = (current: Layer['fontSize']) => [
  { label: 'Auto', value: 'auto' },
  ...[...new Set(current === 'auto' ? SIZES : [...SIZES, current])]
    .sort((a, b) => a - b)
    .map(size => ({ label: `${size} pt`, value: `${size}` })),
];

export function TextControls({ editor, layer }: LayerProps) {
  const field = fieldOf(layer);
  const change = (fields: Partial<Layer>) =>
    editor.put({ ...layer, ...fields });
  return (
    <>
      <Field
        label={layer.role ? ROLE_NAMES[layer.role] : 'Text'}
        value={field ? editor.sign[field] : layer.text}
        onChangeText={text => editor.write(layer, text)}
      />
      {!layer.role && (
        <Text variant="caption" tone="muted">
          Every guest who gets this design gets this text.
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.font}>
          <Select<string>
            label="Font"
            options={FONTS}
            value={pickedFamily(layer.fontFamily)}
            onChange={fontFamily => change({ fontFamily })}
          />
        </View>
        <View style={styles.size}>
          <Select
            label="Size"
            options={sizesWith(layer.fontSize)}
            value={`${layer.fontSize}`}
            onChange={size => change({ fontSize: Number(size) || 'auto' })}
          />
        </View>
      </View>
      {layer.fontSize !== 'auto' && (
        <Text variant="caption" tone="muted">
          Text that is too large for its box shrinks to fit.
        </Text>
      )}
      <View style={styles.row}>
        <AlignChips editor={editor} layer={layer} />
        <Chip
          label="Bold"
          selected={layer.bold}
          onPress={() => change({ bold: !layer.bold })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  font: { flex: 3 },
  size: { flex: 2 },
});
