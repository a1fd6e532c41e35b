import type { Box, Scene, ShapeItem, TextLine } from '../../types/scene';
import type { PdfFonts } from './PdfFonts';
import { fillColour, numbers, round, textString } from './syntax';

// How far from a corner a quarter circle's control points lie, per unit of radius.
const CORNER = 0.4477;

/** Glyphs that share a font, size and baseline go in one run, which readers take for words. */
function drawLine(line: TextLine, height: number, fonts: PdfFonts): string {
  let runs = '';
  let shown = '';
  let pen: { font: object; size: number; x: number; y: number } | undefined;
  for (const placed of line.glyphs) {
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
    shown += placed.text;
    pen.x += (glyph.advance * size) / glyph.unitsPerEm;
  }
  if (!pen) return '';
  const text = `BT${runs}>]TJ ET`;
  // Some scripts draw their letters in another order than they are typed.
  return shown === line.text
    ? text
    : `/Span<</ActualText${textString(line.text)}>>BDC ${text} EMC`;
}

function drawShape(item: ShapeItem, { x, y, width, height }: Box): string {
  const isEllipse = item.shape === 'ellipse';
  const rx = isEllipse ? width / 2 : item.cornerRadius;
  const ry = isEllipse ? height / 2 : item.cornerRadius;
  const [cx, cy] = [rx * CORNER, ry * CORNER];
  const [right, top] = [x + width, y + height];
  return `${fillColour(item.colour)}
${numbers(right - rx, y)} m ${numbers(right - cx, y, right, y + cy, right, y + ry)} c
${numbers(right, top - ry)} l ${numbers(right, top - cy, right - cx, top, right - rx, top)} c
${numbers(x + rx, top)} l ${numbers(x + cx, top, x, top - cy, x, top - ry)} c
${numbers(x, y + ry)} l ${numbers(x, y + cy, x + cx, y, x + rx, y)} c f`;
}

/** The operators that paint a scene up from the page's bottom left corner. */
export function drawScene(
  { width, height, background, items }: Scene,
  fonts: PdfFonts,
  logoIds: Map<string, number>,
): string {
  const upright = (box: Box) => ({ ...box, y: height - box.y - box.height });
  const steps = [`${fillColour(background)} 0 0 ${width} ${height} re f`];
  for (const item of items) {
    if (item.kind === 'text') {
      steps.push(fillColour(item.colour));
      for (const line of item.lines) steps.push(drawLine(line, height, fonts));
    } else if (item.kind === 'shape') {
      steps.push(drawShape(item, upright(item.box)));
    } else {
      const box = upright(item.box);
      const place = numbers(box.width, 0, 0, box.height, box.x, box.y);
      steps.push(`q ${place} cm/L${logoIds.get(item.path)} Do Q`);
    }
  }
  return steps.join('\n');
}
