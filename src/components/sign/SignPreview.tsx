import { useState } from 'react';
import { View } from 'react-native';
import { contain, inset } from '../../sign/boxes';
import { frameOf } from '../../sign/frames';
import { RADIUS, themedStyles } from '../../theme';
import type { Sign } from '../../types/sign';
import { useMeasuredSize } from '../common';
import { FontFailure } from './FontFailure';
import { SceneView } from './SceneView';
import { useScene } from './useScene';

const BORDER = 1;

interface Props {
  sign: Sign;
  placeholder?: boolean;
}

/** The whole sign, scaled to sit in the middle of its parent. */
export function SignPreview({ sign, placeholder }: Props) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  const { scene, retry } = useScene(sign, frameOf(sign), { placeholder });
  // The last picture stays while a font loads, so typing never blanks it.
  const [shown, setShown] = useState(scene);
  if (scene && scene !== shown) setShown(scene);

  const room = size && inset({ x: 0, y: 0, ...size }, BORDER);
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {retry && <FontFailure retry={retry} />}
      {!retry && shown && (
        <View style={[styles.card, !room && styles.unmeasured]}>
          <SceneView
            scene={shown}
            width={room ? contain(shown, room).width : 0}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  fill: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    borderRadius: RADIUS.control,
    borderWidth: BORDER,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  unmeasured: { borderWidth: 0 },
}));
