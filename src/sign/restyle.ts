import { colord } from 'colord';
import type { Layer, Sign, SignChanges } from '../types/sign';
import { pickedFamily } from './families';
import { textColourOf } from './looks';

const MIN_TEXT_CONTRAST = 2;

const withText = (
  sign: Sign,
  follows: (layer: Layer) => boolean,
  style: Partial<Layer>,
) =>
  sign.layers.map(layer =>
    layer.kind === 'text' && (layer.role || follows(layer))
      ? { ...layer, ...style }
      : layer,
  );

/** On a custom design the name follows, with any text that was left as it came. */
export function inLook(
  sign: Sign,
  look: { background: string; textColour: string },
): SignChanges {
  const follows = (layer: Layer) => layer.colour === textColourOf(sign);
  return {
    ...look,
    layers: withText(sign, follows, { colour: look.textColour }),
  };
}

/** Sets `background`. Text that loses its contrast on it becomes black or white. */
export function applyBackground(sign: Sign, background: string): SignChanges {
  const fallbackColour = textColourOf({ background, textColour: null });
  function ensureContrast(colour: string) {
    // Text without contrast on the old background is assumed to be on a shape.
    const losesContrast =
      colord(colour).contrast(sign.background) >= MIN_TEXT_CONTRAST &&
      colord(colour).contrast(background) < MIN_TEXT_CONTRAST;
    return losesContrast ? fallbackColour : colour;
  }
  return {
    background,
    textColour: sign.textColour && ensureContrast(sign.textColour),
    layers: sign.layers.map(layer =>
      layer.kind === 'text'
        ? { ...layer, colour: ensureContrast(layer.colour) }
        : layer,
    ),
  };
}

/** The font that the name is drawn in. */
export const fontOf = (sign: Sign): string =>
  pickedFamily(
    (sign.layers.find(({ role }) => role === 'name') ?? sign).fontFamily,
  );

export function inFont(sign: Sign, fontFamily: string): SignChanges {
  const follows = (layer: Layer) => layer.fontFamily === fontOf(sign);
  return { fontFamily, layers: withText(sign, follows, { fontFamily }) };
}
