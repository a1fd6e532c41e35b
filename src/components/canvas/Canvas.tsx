import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { contain, inset } from '../../sign/boxes';
import { frameOf } from '../../sign/frames';
import { boxOn } from '../../sign/layerEdits';
import { SPACE } from '../../theme';
import type { Size } from '../../types/scene';
import { useMeasuredSize } from '../common';
import { FontFailure, useScene } from '../sign';
import { LayeredScene } from './LayeredScene';
import { Marks } from './Marks';
import { useLayerDrag } from './useLayerDrag';
import type { LayerEditor } from './useLayerEditor';

/** Handles on the sign's edge are drawn, and can be grabbed, out here. */
const MARGIN = SPACE.page;

function Surface({ editor, room }: { editor: LayerEditor; room: Size }) {
  const frame = frameOf(editor.sign);
  const canvas = contain(frame, inset({ x: 0, y: 0, ...room }, MARGIN));
  const { draft, handlers } = useLayerDrag(editor, canvas);
  const { scene, retry } = useScene(editor.sign, frame, { placeholder: true });
  // The last picture stays while a newly chosen font loads.
  const [shown, setShown] = useState(scene);
  if (scene && scene !== shown) setShown(scene);
  const selected = draft?.layer ?? editor.selected;
  if (retry) return <FontFailure retry={retry} />;
  return (
    <View testID="canvas" style={styles.surface} {...handlers}>
      <View style={styles.drawing}>
        {shown && (
          <LayeredScene
            editor={editor}
            scene={shown}
            canvas={canvas}
            dragged={draft?.layer}
          />
        )}
        <Marks
          room={room}
          canvas={canvas}
          selection={selected && boxOn(canvas, selected)}
          guides={draft?.guides}
        />
      </View>
    </View>
  );
}

export function Canvas({ editor }: { editor: LayerEditor }) {
  const [room, onLayout] = useMeasuredSize();
  return (
    <View style={styles.room} onLayout={onLayout}>
      {room && <Surface editor={editor} room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: -MARGIN, marginBottom: -SPACE.s },
  surface: {
    ...StyleSheet.absoluteFill,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  // A touch's location is relative to the view it lands on.
  drawing: { flex: 1, pointerEvents: 'none' },
});
