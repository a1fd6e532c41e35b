import type { Box, PlacedGlyph, TextLine } from '../../types/scene';
import { alignedX, type Align } from '../boxes';
import { visualOrder } from './bidi';
import type { Fit } from './fit';
import type { Row } from './stack';

/** Sets one line with its baseline starting at (x, y). */
export function placeRow(
  row: Row,
  text: string,
  fontSize: number,
  x: number,
  y: number,
): TextLine {
  const glyphs: PlacedGlyph[] = [];
  let pen = x;
  for (const { shaped, scale } of visualOrder(row.runs)) {
    const size = fontSize * scale;
    for (const placed of shaped.glyphs) {
      glyphs.push({
        glyph: placed.glyph,
        x: pen + placed.x * size,
        y: y + placed.y * size,
        size,
        text: placed.text,
      });
    }
    pen += shaped.advance * size;
  }
  const ink = {
    x: x + row.left * fontSize,
    y: y + row.top * fontSize,
    width: (row.right - row.left) * fontSize,
    height: (row.bottom - row.top) * fontSize,
  };
  return { text: text.slice(row.start, row.end), glyphs, ink };
}

/** Centres the ink from top to bottom, and aligns each line by its ink. */
export function place(
  { stack, fontSize }: Fit,
  text: string,
  box: Box,
  align: Align,
): TextLine[] {
  const top = box.y + (box.height - stack.height * fontSize) / 2;
  return stack.rows.map((row, index) => {
    const left = alignedX(box, (row.right - row.left) * fontSize, align);
    const baseline = top + (stack.ascent + index * stack.pitch) * fontSize;
    return placeRow(row, text, fontSize, left - row.left * fontSize, baseline);
  });
}
