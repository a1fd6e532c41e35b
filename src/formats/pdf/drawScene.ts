import type {
  Box,
  PlacedGlyph,
  Scene,
  ShapeItem,
  TextLine,
} from '../../types/scene';
import type { PdfFonts } from './PdfFonts';
import { fillColour, numbers, round, textString } from './syntax';

// How far from a corner a quarter circle's control points lie, per unit of radius.
const CORNER = 0.4477;

/** Glyphs of one font, size and baseline share a run, so readers see words. */
function drawGlyphs(glyphs: PlacedGlyph[], height: number, fonts: PdfFonts) {
  let runs = '';
  let pen: { font: object; size: number; x: number; y: number } | undefined;
  for (const placed of glyphs) {
    const { glyph, x, y } = placed;
    const { font, code } = fonts.characterFor(placed);
    const size = round(placed.size);
    if (pen?.font === font && pen.size === size && pen.y === y) {
      const kerning = Math.round(((pen.x - x) * 1000) / placed.size);
      if (kerning) runs += `>${kerning}<`;
      pen.x -= (kerning * size) / 1000;
    } else {
      if (pen) runs += '>]TJ\n';
      runs += `${font.name} ${size} Tf 1 0 0 1 ${numbers(x, height - y)} Tm[<`;
      pen = { font, size, x, y };
    }
    runs += code;
    pen.x += (glyph.advance * size) / glyph.unitsPerEm;
  }
  return pen ? `BT${runs}>]TJ ET` : '';
}

function drawLine({ text, glyphs }: TextLine, height: number, fonts: PdfFonts) {
  if (!/\p{M}/u.test(text)) return drawGlyphs(glyphs, height, fonts);
  // Marks are drawn out of line or out of order, so such a line is spelled out
  // whole: as ActualText, and on its first glyph for readers that ignore that.
  const spelled = glyphs.map((glyph, at) => ({
    ...glyph,
    text: at ? '' : text,
  }));
  const drawing = drawGlyphs(spelled, height, fonts);
  return `/Span<</ActualText${textString(text)}>>BDC ${drawing} EMC`;
}

function outlineOf(item: ShapeItem, { x, y, width, height }: Box): string {
  const isEllipse = item.shape === 'ellipse';
  const rx = isEllipse ? width / 2 : item.cornerRadius;
  const ry = isEllipse ? height / 2 : item.cornerRadius;
  if (rx === 0) return `${numbers(x, y, width, height)} re`;
  const [cx, cy] = [rx * CORNER, ry * CORNER];
  const [right, top] = [x + width, y + height];
  return `\
${numbers(right - rx, y)} m ${numbers(right - cx, y, right, y + cy, right, y + ry)} c
${numbers(right, top - ry)} l ${numbers(right, top - cy, right - cx, top, right - rx, top)} c
${numbers(x + rx, top)} l ${numbers(x + cx, top, x, top - cy, x, top - ry)} c
${numbers(x, y + ry)} l ${numbers(x, y + cy, x + cx, y, x + rx, y)} c`;
}

/** The operators that paint a scene's items, up from the page's bottom left corner. */
export function drawScene(
  { height, items }: Scene,
  fonts: PdfFonts,
  logoIds: Map<string, number>,
): string {
  const upright = (box: Box) => ({ ...box, y: height - box.y - box.height });
  const steps: string[] = [];
  for (const item of items) {
    if (item.kind === 'text') {
      steps.push(fillColour(item.colour));
      for (const line of item.lines) steps.push(drawLine(line, height, fonts));
    } else if (item.kind === 'shape') {
      steps.push(
        fillColour(item.colour),
        outlineOf(item, upright(item.box)),
        'f',
      );
    } else {
      const box = upright(item.box);
      const place = numbers(box.width, 0, 0, box.height, box.x, box.y);
      steps.push(`q ${place} cm/L${logoIds.get(item.path)} Do Q`);
    }
  }
  return steps.join('\n');
}
