import { useMemo, useState } from 'react';
import { layersOf } from '../../sign/arrange';
import { buildScene } from '../../sign/buildScene';
import { paragraphsOf, type Materials } from '../../sign/content';
import { offersHyphenBreak } from '../../sign/hyphenOffer';
import { useAppSelector } from '../../store/hooks';
import { selectLogosById } from '../../store/slices/logosSlice';
import type { CappedFrame, Scene } from '../../types/scene';
import type { Layer, Sign } from '../../types/sign';
import { useFonts } from './useFonts';

/** `logos` replaces the library's, for signs that aren't in it yet. */
export type SceneOptions = Partial<Pick<Materials, 'placeholder' | 'logos'>>;

function useMaterials(sign: Sign, { placeholder, ...options }: SceneOptions) {
  const logos = useAppSelector(
    state => options.logos ?? selectLogosById(state),
  );
  const { fonts, retry } = useFonts(
    useMemo(() => paragraphsOf(sign, placeholder), [sign, placeholder]),
  );
  const materials = useMemo(
    () => fonts && { fonts, logos, placeholder },
    [fonts, logos, placeholder],
  );
  return { materials, retry };
}

/** The same object for as long as the frame measures the same. */
function useSteadyFrame(frame: CappedFrame | undefined) {
  const [steady, setSteady] = useState(frame);
  if (JSON.stringify(steady) === JSON.stringify(frame)) return steady;
  setSteady(frame);
  return frame;
}

/** Gives no scene while a font loads, and `retry` if that failed. */
export function useScene(
  sign: Sign,
  frame: CappedFrame | undefined,
  options: SceneOptions = {},
): { scene?: Scene; retry?: () => void } {
  const { materials, retry } = useMaterials(sign, options);
  const steady = useSteadyFrame(frame);
  const scene = useMemo(
    () => materials && steady && buildScene(sign, steady, materials),
    [sign, steady, materials],
  );
  return { scene, retry };
}

/** The sign's own layers, or its template frozen into some. */
export function useLayers(sign: Sign): Layer[] | undefined {
  const { materials } = useMaterials(sign, { placeholder: true });
  return useMemo(
    () =>
      sign.templateId === 'custom'
        ? sign.layers
        : materials && layersOf(sign, materials),
    [sign, materials],
  );
}

export function useHyphenOffer(sign: Sign): boolean {
  const { materials } = useMaterials(sign, {});
  return useMemo(
    () => !!materials && offersHyphenBreak(sign, materials),
    [sign, materials],
  );
}
