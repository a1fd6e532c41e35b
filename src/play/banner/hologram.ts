import { shortLines, type SetLine } from './lines';
import type { Tile } from './strip';
import { isSwinging, type Swing } from './swing';

export const COLUMNS = 48;

/** About as much text as an arm's swing has room for. */
const SWING_EMS = 3;
/** The hand all but stops at the ends of a stroke, so they stay dark. */
const LIT_SHARE = 0.9;
const STROKES_PER_LINE = 4;
/** WCAG 2.3.1 exempts a flicker this small: a quarter of 341 by 256 points. */
const SAFE_AREA = (341 * 256) / 4;

export const columnWidthFor = (height: number) =>
  Math.min(40, Math.floor(SAFE_AREA / height));

/** The text as pictures, each to be spread across a whole swing. */
export const hologramLines = (text: string, setLine: SetLine): Tile[] =>
  shortLines(text, SWING_EMS, setLine).map(line => {
    const em = 100;
    const { glyphs, ink } = setLine(line, em);
    const width = Math.max(ink.width, SWING_EMS * em);
    const height = Math.max(ink.height, 0.7 * em);
    const x = ink.x - (width - ink.width) / 2;
    const y = ink.y - (height - ink.height) / 2;
    return { glyphs, box: { x, y, width, height } };
  });

/**
 * What to show at `time`; a null is darkness. A column belongs to a place in
 * the air, so the text reads the same way on both strokes. Lines count on
 * without end, and change only where the hand turns.
 */
export function columnAt(time: number, swing: Swing | null) {
  'worklet';
  if (!isSwinging(swing)) return null;
  const sinceMiddle = (time - swing.middleAt) / swing.strokeMs;
  const place = (swing.heading * Math.sin(Math.PI * sinceMiddle)) / LIT_SHARE;
  if (sinceMiddle >= 1.5) return null;
  const stroke = swing.strokes - 2 + Math.round(sinceMiddle);
  return {
    line: Math.floor(stroke / STROKES_PER_LINE),
    column:
      Math.abs(place) < 1 ? Math.floor(((place + 1) / 2) * COLUMNS) : null,
  };
}
