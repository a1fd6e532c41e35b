import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { frameOf } from '../../sign/frames';
import { asCustom, withLayer } from '../../sign/layerEdits';
import type { Box, Scene } from '../../types/scene';
import type { Layer } from '../../types/sign';
import { SceneView, useScene } from '../sign';
import type { LayerEditor } from './useLayerEditor';

interface OneLayerProps {
  scene: Scene;
  layerId: string;
  width: number;
}

const OneLayer = memo(function OneLayer({
  scene,
  layerId,
  width,
}: OneLayerProps) {
  const items = scene.items.filter(item => item.layerId === layerId);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SceneView
        scene={{ ...scene, items, background: 'transparent' }}
        width={width}
      />
    </View>
  );
});

interface Props {
  editor: LayerEditor;
  scene: Scene;
  canvas: Box;
  dragged?: Layer;
}

/** The scene, layer by layer, so a drag lays out and draws only one. */
export function LayeredScene({ editor, scene, canvas, dragged }: Props) {
  const { sign, layers } = editor;
  const { x: left, y: top, width, height } = canvas;
  const draft = useMemo(() => {
    // Without its own layer, the second line would join the name's.
    const detail = layers.filter(({ role }) => role === 'detail');
    return dragged
      ? { ...sign, ...asCustom(withLayer(detail, dragged)) }
      : sign;
  }, [sign, layers, dragged]);
  const { scene: moved = scene } = useScene(draft, dragged && frameOf(sign), {
    placeholder: true,
  });
  const layerIds = new Set(scene.items.map(item => item.layerId));
  return (
    <View
      accessible
      role="img"
      aria-label={scene.label}
      style={{ left, top, width, height, backgroundColor: scene.background }}
    >
      {Array.from(layerIds, id => (
        <OneLayer
          key={id}
          layerId={id}
          width={width}
          scene={id === dragged?.id ? moved : scene}
        />
      ))}
    </View>
  );
}
