import { useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { CaptureRequest } from '../../services/picture';
import { useServices } from '../common';
import { SceneView, useLogoProgress } from '../sign';

function Subject({ scene, onDrawn, onError }: CaptureRequest) {
  const view = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const { areLogosSettled, markLogoSettled } = useLogoProgress(scene);
  const isDrawn = isLaidOut && areLogosSettled;

  useEffect(() => {
    if (!isDrawn) return;
    // Layout is reported before the native views are mounted.
    const frame = requestAnimationFrame(() => {
      if (view.current) onDrawn(view.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [isDrawn, onDrawn]);

  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      style={styles.offScreen}
      onLayout={() => setIsLaidOut(true)}
    >
      <SceneView
        scene={scene}
        width={scene.width / PixelRatio.get()}
        onLogoLoad={markLogoSettled}
        onLogoError={() => onError(new Error("A logo didn't load."))}
      />
    </View>
  );
}

/** Where a phone mounts a scene to capture it. A browser asks for none. */
export function PictureHost() {
  const { picture } = useServices();
  const [request, setRequest] = useState<CaptureRequest>();
  useEffect(() => picture.host?.(setRequest), [picture]);
  return request && <Subject key={request.id} {...request} />;
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, right: '100%' },
});
