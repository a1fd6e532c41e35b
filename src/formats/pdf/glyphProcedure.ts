import { colord } from 'colord';
import type { Glyph, PathCommand } from '../../types/scene';
import { fillColour, numbers } from './syntax';

const OPERATORS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'c',
  bezierCurveTo: 'c',
  closePath: 'h',
};

/** PDF has cubic curves only. `before` ends with the curve's first point. */
function asCubic(before: number[], [cx = 0, cy = 0, x = 0, y = 0]: number[]) {
  const [x0 = 0, y0 = 0] = before.slice(-2);
  const near = (end: number, control: number) =>
    Math.round((end + 2 * control) / 3);
  return [near(x0, cx), near(y0, cy), near(x, cx), near(y, cy), x, y];
}

function filledPath(commands: PathCommand[]): string {
  let path = '';
  let points: number[] = [];
  for (const { command, args } of commands) {
    points = command === 'quadraticCurveTo' ? asCubic(points, args) : args;
    path += `${numbers(...points)} ${OPERATORS[command]}\n`;
  }
  return path && `${path}f\n`;
}

const opacityOf = (colour: string) => colord(colour).alpha();

/** The graphics states that the layers of these glyphs name. */
export function opacityStates(glyphs: Glyph[]): string {
  const colours = glyphs.flatMap(({ parts }) =>
    parts.flatMap(part => part.colour ?? []),
  );
  return Array.from(
    new Set(colours.map(opacityOf)),
    opacity => `/O${opacity}<</ca ${opacity}>>`,
  ).join('');
}

/** The drawing of one glyph in a Type 3 font. */
export function glyphProcedure({ advance, bounds, parts }: Glyph): string {
  const { minX, minY, maxX, maxY } = bounds;
  // `d1` glyphs take the text's colour; `d0` ones may set their own.
  const metrics = parts.some(part => part.colour)
    ? `${advance} 0 d0`
    : `${advance} 0 ${numbers(minX, minY, maxX, maxY)} d1`;
  const drawing = parts.map(({ commands, colour }) =>
    colour
      ? `q ${fillColour(colour)}/O${opacityOf(colour)} gs\n${filledPath(commands)}Q\n`
      : filledPath(commands),
  );
  return `${metrics}\n${drawing.join('')}`;
}
