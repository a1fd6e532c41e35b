import type { PlacedGlyph } from '../types/scene';

/** The props of one SVG path. */
interface Outline {
  d: string;
  fill: string;
  transform: string;
}

const tenths = (value: number) => Math.round(value * 10) / 10;

/**
 * Joins glyphs into as few paths as their sizes and colours allow, from back to
 * front: one for a name, and one more for its title.
 */
export function outlinesOf(glyphs: PlacedGlyph[], colour: string): Outline[] {
  const layers: (Outline & { scale: number })[][] = [];
  for (const { glyph, x, y, size } of glyphs) {
    const scale = size / glyph.unitsPerEm;
    const move = `M${tenths(x / scale)} ${tenths(-y / scale)}`;
    glyph.parts.forEach(({ svgPath, colour: fill = colour }, depth) => {
      const layer = (layers[depth] ??= []);
      const outline = layer.find(it => it.scale === scale && it.fill === fill);
      if (outline) outline.d += move + svgPath;
      else {
        const transform = `scale(${scale} ${-scale})`;
        layer.push({ d: move + svgPath, fill, transform, scale });
      }
    });
  }
  return layers
    .flat()
    .map(({ d, fill, transform }) => ({ d, fill, transform }));
}
