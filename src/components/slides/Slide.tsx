import { memo, useEffect } from 'react';
import type { Frame } from '../../types/scene';
import type { Sign } from '../../types/sign';
import { FontFailure, SceneView, useLogoProgress, useScene } from '../sign';

interface Props {
  sign: Sign;
  frame: Frame;
  /** Called once its fonts and logos have loaded, or have failed to. */
  onReady(): void;
}

export const Slide = memo(function Slide({ sign, frame, onReady }: Props) {
  const { scene, retry } = useScene(sign, frame);
  const { areLogosSettled, markLogoSettled } = useLogoProgress(scene);
  const isReady = areLogosSettled || !!retry;

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  if (retry) return <FontFailure retry={retry} />;
  return (
    scene && (
      <SceneView
        scene={scene}
        onLogoLoad={markLogoSettled}
        onLogoError={markLogoSettled}
      />
    )
  );
});
