import { StyleSheet, View } from 'react-native';
import type { Insets } from '../../types/scene';
import type { Sign } from '../../types/sign';
import { useMeasuredSize } from '../common';
import { FontFailure } from './FontFailure';
import { SceneView } from './SceneView';
import { useScene } from './useScene';

interface Props {
  sign: Sign;
  placeholder?: boolean;
  insets?: Insets;
}

/** A sign that fills its parent, laid out for that very size. */
export function SignView({ sign, placeholder, insets }: Props) {
  const [size, onLayout] = useMeasuredSize();
  const frame = size && { ...size, insets };
  const { scene, retry } = useScene(sign, frame, { placeholder });
  return (
    <View
      onLayout={onLayout}
      style={[styles.fill, { backgroundColor: sign.background }]}
    >
      {scene && <SceneView scene={scene} />}
      {retry && <FontFailure retry={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
