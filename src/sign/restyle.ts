import type { Layer, Sign, SignChanges } from '../types/sign';
import { pickedFamily } from './families';
import { textColourOf } from './looks';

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

/** The font that the name is drawn in. */
export const fontOf = (sign: Sign): string =>
  pickedFamily(
    (sign.layers.find(({ role }) => role === 'name') ?? sign).fontFamily,
  );

export function inFont(sign: Sign, fontFamily: string): SignChanges {
  const follows = (layer: Layer) => layer.fontFamily === fontOf(sign);
  return { fontFamily, layers: withText(sign, follows, { fontFamily }) };
}
