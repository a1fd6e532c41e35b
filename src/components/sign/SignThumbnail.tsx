import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { contain, inset } from '../../sign/boxes';
import { frameOf } from '../../sign/frames';
import type { Size } from '../../types/scene';
import type { Sign } from '../../types/sign';
import { IconTile } from '../common';
import { SceneView } from './SceneView';
import { useScene, type SceneOptions } from './useScene';

// Scaled this far down, the sign's own margin is too thin to see.
const MARGIN = 0.04;

interface Props extends Size, SceneOptions {
  sign: Sign;
}

/** A small true picture of a sign, on its own background. It measures nothing. */
export const SignThumbnail = memo(function SignThumbnail({
  sign,
  width,
  height,
  ...options
}: Props) {
  const { scene, retry } = useScene(sign, frameOf(sign), options);
  const box = inset({ x: 0, y: 0, width, height }, MARGIN * width);
  return (
    <View
      style={[styles.tile, { width, height, backgroundColor: sign.background }]}
    >
      {scene && <SceneView scene={scene} width={contain(scene, box).width} />}
      {retry && <IconTile name="warning" tone="warning" size={28} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
