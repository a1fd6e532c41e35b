import { colord } from 'colord';
import type { Glyph as FontGlyph } from 'fontkit/core';
import type { Glyph, PathCommand } from '../../types/scene';

const LETTERS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
};

/** Relative throughout, so that a glyph is placed by one move put before it. */
function relativePath(commands: PathCommand[]): string {
  let pen = [0, 0];
  let start = pen;
  let path = '';
  for (const { command, args } of commands) {
    const tenths = args.map(value => Math.round(value * 10));
    const steps = tenths.map((value, at) => (value - (pen[at % 2] ?? 0)) / 10);
    path += LETTERS[command] + steps.join(' ');
    pen = command === 'closePath' ? start : tenths.slice(-2);
    if (command === 'moveTo') start = pen;
  }
  return path;
}

function pathsOf(glyph: FontGlyph) {
  if (!glyph.layers) return [{ path: glyph.path, colour: undefined }];
  return (
    glyph.layers
      // A blank glyph of a colour font lists itself as its only layer.
      .filter(layer => layer.glyph.id !== glyph.id)
      .map(({ glyph: { path }, color }) => ({
        path,
        colour: colord({
          r: color.red,
          g: color.green,
          b: color.blue,
          a: color.alpha / 255,
        }).toHex(),
      }))
  );
}

/** Copies a glyph out of its font, as plain data. */
export function readGlyph(
  glyph: FontGlyph,
  key: string,
  unitsPerEm: number,
): Glyph {
  const layers = pathsOf(glyph).filter(({ path }) => path.commands.length);
  const boxes = layers.map(({ path }) => path.bbox);
  const outermost = (pick: typeof Math.min, side: keyof Glyph['bounds']) =>
    boxes.length ? pick(...boxes.map(box => box[side])) : 0;
  return {
    key,
    unitsPerEm,
    advance: glyph.advanceWidth,
    bounds: {
      minX: outermost(Math.min, 'minX'),
      minY: outermost(Math.min, 'minY'),
      maxX: outermost(Math.max, 'maxX'),
      maxY: outermost(Math.max, 'maxY'),
    },
    parts: layers.map(({ path: { commands }, colour }) => ({
      commands,
      svgPath: relativePath(commands),
      colour,
    })),
  };
}
