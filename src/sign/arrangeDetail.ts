import type { Box, Frame } from '../types/scene';
import type { Layer, Sign } from '../types/sign';
import { twoRows } from './boxes';
import { fieldSource, paragraphOf, type Materials } from './content';
import { largestFontOn, pointOn, roomOf, shortSideOf } from './frames';
import type { Fit } from './text/fit';
import { fitText } from './text/layOutText';

/** A layer with its place on one frame. */
export interface Placed {
  layer: Layer;
  box: Box;
}

// The second line is held to these shares, so that it never outshouts the name.
const OF_NAME_SIZE = 0.55;
const OF_LARGEST_SIZE = 0.4;
const OF_SHORT_SIDE = 0.14;
const OF_WIDTH = 0.1;
const OF_HEIGHT = 0.24;
// The gap above it, in its own ems.
const GAP = 0.5;
// Each further line of it takes room from the name.
const GAIN_PER_LINE = 1.35;
// The depth of a descender, in the name's ems.
const DESCENT = 0.2;

/** The second line's layer, with the height of its ink and the gap above it. */
export function fitDetail(
  sign: Sign,
  { layer, box }: Placed,
  frame: Frame,
  { fonts }: Materials,
  nameSize = Infinity,
) {
  const source = fieldSource('detail', layer.fontFamily);
  const fitted = fitText(
    { ...paragraphOf(sign, source), gainPerLine: GAIN_PER_LINE },
    { width: box.width, height: OF_HEIGHT * box.height },
    Math.min(
      OF_NAME_SIZE * nameSize,
      OF_LARGEST_SIZE * largestFontOn(frame),
      OF_SHORT_SIDE * shortSideOf(roomOf(frame)),
      OF_WIDTH * box.width,
    ),
    fonts,
  );
  if (!fitted) return undefined;
  const fontSize = fitted.fontSize / pointOn(frame);
  return {
    layer: { ...layer, ...source, id: 'detail', fontSize },
    height: fitted.stack.height * fitted.fontSize,
    gap: Math.min(GAP * fitted.fontSize, OF_HEIGHT * box.height),
  };
}

/** The largest size that a layer's text may take. */
export const maxFontSizeOf = ({ fontSize }: Layer, frame: Frame): number =>
  Math.min(
    largestFontOn(frame),
    fontSize === 'auto' ? Infinity : fontSize * pointOn(frame),
  );

/** Kept clear where there is room, so that "Ng" and "Kofi" stand alike. */
const unusedDescent = ({ stack, fontSize }: Fit) =>
  Math.max(0, DESCENT - (stack.rows.at(-1)?.bottom ?? 0)) * fontSize;

/** Shares a name's box with the second line, the two centred as one group. */
export function nameWithDetail(
  sign: Sign,
  name: Placed,
  frame: Frame,
  materials: Materials,
): Placed[] {
  const { layer, box } = name;
  const roomiest = fitDetail(sign, name, frame, materials);
  if (!roomiest) return [name];

  const fitAbove = ({ height, gap }: typeof roomiest) =>
    fitText(
      paragraphOf(sign, layer, materials.placeholder),
      { width: box.width, height: box.height - height - gap },
      maxFontSizeOf(layer, frame),
      materials.fonts,
    );
  const nameSize = fitAbove(roomiest)?.fontSize;
  const detail = fitDetail(sign, name, frame, materials, nameSize) ?? roomiest;
  const fitted = fitAbove(detail);
  const height = fitted ? fitted.stack.height * fitted.fontSize : 0;
  const gap = Math.min(
    fitted ? detail.gap + unusedDescent(fitted) : 0,
    box.height - height - detail.height,
  );
  const [upper, lower] = twoRows(box, height, gap, detail.height);
  return [
    { layer, box: upper },
    { layer: detail.layer, box: lower },
  ];
}
