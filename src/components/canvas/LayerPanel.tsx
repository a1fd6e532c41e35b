import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyBackground } from '../../sign/restyle';
import { FORM_WIDTH, SPACE } from '../../theme';
import { ColourPicker } from '../colour/ColourPicker';
import { Form, Text } from '../common';
import { MissingCharacters } from '../sign';
import { AddLayerButton } from './AddLayerButton';
import { LayerActions } from './LayerActions';
import { LayerChips } from './LayerChips';
import { LayerControls } from './LayerControls';
import type { LayerEditor } from './useLayerEditor';

export function LayerPanel({ editor }: { editor: LayerEditor }) {
  const { sign, selected } = editor;
  const signs = useMemo(() => [sign], [sign]);
  return (
    <>
      <View style={styles.layers}>
        <LayerChips editor={editor} />
        <AddLayerButton editor={editor} />
      </View>
      <Form key={selected?.id}>
        <MissingCharacters signs={signs} />
        {selected ? (
          <>
            <LayerActions editor={editor} layer={selected} />
            <LayerControls editor={editor} layer={selected} />
          </>
        ) : (
          <>
            <ColourPicker
              label="Background colour"
              value={sign.background}
              onChange={background =>
                editor.edit(applyBackground(sign, background))
              }
            />
            <Text variant="caption" tone="muted">
              Drag a layer to move it, or one of its corners to resize it.
            </Text>
          </>
        )}
      </Form>
    </>
  );
}

const styles = StyleSheet.create({
  layers: {
    width: '100%',
    maxWidth: FORM_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACE.s,
    paddingHorizontal: SPACE.page,
    paddingBottom: SPACE.xs,
  },
});
