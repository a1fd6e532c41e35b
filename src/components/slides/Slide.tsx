import { memo, useEffect, useState } from 'react';
import type { Frame } from '../../types/scene';
import type { Sign } from '../../types/sign';
import { FontFailure, SceneView, useScene } from '../sign';

interface Props {
  sign: Sign;
  frame: Frame;
  /** Called once its fonts and logos have loaded, or have failed to. */
  onReady(): void;
}

export const Slide = memo(function Slide({ sign, frame, onReady }: Props) {
  const { scene, retry } = useScene(sign, frame);
  const [logosSettled, setLogosSettled] = useState(0);
  const logos = scene?.items.filter(item => item.kind === 'logo');
  const isReady = logos ? logosSettled >= logos.length : !!retry;
  const settle = () => setLogosSettled(count => count + 1);

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  if (retry) return <FontFailure retry={retry} />;
  return (
    scene && (
      <SceneView scene={scene} onLogoLoad={settle} onLogoError={settle} />
    )
  );
});
