import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { fontShelfOf } from '../../services/FontShelf';
import { fontNeedsOf, type StyledText } from '../../sign/fonts/needs';
import type { Fonts } from '../../sign/fonts/Typeface';
import { useServices } from '../common';

interface FontState {
  /** Set once every font that the texts need is there: often at once. */
  fonts?: Fonts;
  /** Set after a failed load. */
  retry?: () => void;
}

export function useFonts(texts: StyledText[]): FontState {
  const shelf = fontShelfOf(useServices());
  const { faces } = useMemo(
    () => fontNeedsOf(texts, shelf.language),
    [texts, shelf],
  );
  const awaited = useSyncExternalStore(shelf.subscribe, () =>
    shelf.has(faces) ? '' : faces.join(),
  );
  const [failed, setFailed] = useState<string>();

  useEffect(() => {
    if (!awaited || awaited === failed) return;
    shelf.load(faces).catch(() => setFailed(awaited));
  }, [awaited, failed, faces, shelf]);

  if (!awaited) return { fonts: shelf };
  return awaited === failed ? { retry: () => setFailed(undefined) } : {};
}
