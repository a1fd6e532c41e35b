import { useState } from 'react';
import type { Scene } from '../../types/scene';

/** Tracks which logo layers of `scene` have finished loading. */
export function useLogoProgress(scene: Scene | undefined) {
  const [settledIds, setSettledIds] = useState<string[]>([]);
  const areLogosSettled =
    scene !== undefined &&
    scene.items.every(
      item => item.kind !== 'logo' || settledIds.includes(item.layerId),
    );
  const markLogoSettled = (layerId: string) =>
    setSettledIds(ids => (ids.includes(layerId) ? ids : [...ids, layerId]));
  return { areLogosSettled, markLogoSettled };
}
