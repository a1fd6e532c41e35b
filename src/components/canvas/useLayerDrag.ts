import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { grabAt } from '../../sign/grabbing';
import { boxOn, placedAt } from '../../sign/layerEdits';
import { dragBox, type Axes, type Hold } from '../../sign/snapping';
import type { Box } from '../../types/scene';
import type { Layer } from '../../types/sign';
import type { LayerEditor } from './useLayerEditor';

/** A finger wanders this far in a tap, which selects and must not move. */
const TAP_SLOP = 4;

interface Draft {
  layer: Layer;
  guides: Axes<number[]>;
}

interface Grip {
  layer: Layer;
  hold: Axes<Hold>;
  from: GestureResponderEvent['nativeEvent'];
  draft?: Draft;
}

/** A drag is a draft until it is let go, and so makes one edit. */
export function useLayerDrag(editor: LayerEditor, canvas: Box) {
  const grip = useRef<Grip>(undefined);
  const [draft, setDraft] = useState<Draft>();

  function grab({ nativeEvent: from }: GestureResponderEvent) {
    const at = { x: from.locationX - canvas.x, y: from.locationY - canvas.y };
    const grabbed = grabAt(at, canvas, editor.layers, editor.selected);
    grip.current = grabbed && { ...grabbed, from };
    editor.select(grabbed?.layer.id);
  }

  function move({ nativeEvent: to }: GestureResponderEvent) {
    const held = grip.current;
    if (!held || to.identifier !== held.from.identifier) return;
    const { layer, hold, from } = held;
    const by = { x: to.pageX - from.pageX, y: to.pageY - from.pageY };
    if (!held.draft && Math.hypot(by.x, by.y) < TAP_SLOP) return;
    const targets = editor.layers
      .filter(({ id }) => id !== layer.id)
      .map(other => boxOn(canvas, other))
      .concat({ ...canvas, x: 0, y: 0 });
    const drag = { box: boxOn(canvas, layer), hold, by };
    const { box, guides } = dragBox(drag, canvas, targets);
    held.draft = { layer: placedAt(layer, box, canvas), guides };
    setDraft(held.draft);
  }

  function letGo() {
    if (grip.current?.draft) editor.put(grip.current.draft.layer);
    grip.current = undefined;
    setDraft(undefined);
  }

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: grab,
    onResponderMove: move,
    onResponderRelease: letGo,
    onResponderTerminate: letGo,
  };
  return { draft, handlers };
}
