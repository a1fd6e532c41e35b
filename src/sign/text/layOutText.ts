import type { Box, Size, TextItem, TextLine } from '../../types/scene';
import type { Align } from '../boxes';
import { chooseFonts } from '../fonts/chooseFonts';
import type { StyledText } from '../fonts/needs';
import type { Fonts } from '../fonts/Typeface';
import type { Wording } from '../titles';
import { fit, type Fit } from './fit';
import { place, placeRow } from './place';
import { shapeWords } from './shapeWords';
import { splitWords } from './splitWords';
import { rowOf } from './stack';

export interface Paragraph extends Wording, StyledText {
  /** How much larger another line must make the letters to be worth taking. */
  gainPerLine?: number;
}

function shapedWordsOf(paragraph: Paragraph, fonts: Fonts, whole?: string) {
  const { text, fontFamily } = paragraph;
  const clusters = chooseFonts(text, fontFamily, fonts.language, whole);
  const words = splitWords(clusters, paragraph);
  return shapeWords(words, paragraph, fonts);
}

/** How large a text can be in a room. Nothing if there is nothing to draw. */
export function fitText(
  paragraph: Paragraph,
  room: Size,
  maxFontSize: number,
  fonts: Fonts,
): Fit | undefined {
  const words = shapedWordsOf(paragraph, fonts);
  const canDraw = words.length > 0 && room.width > 0 && room.height > 0;
  return canDraw
    ? fit(words, room, maxFontSize, paragraph.gainPerLine)
    : undefined;
}

/** The stages in order: fonts, words, shaping, fit, placing. */
export function layOutText(
  paragraph: Paragraph,
  { box, align, maxFontSize }: { box: Box; align: Align; maxFontSize: number },
  fonts: Fonts,
): Pick<TextItem, 'fontSize' | 'lines'> | undefined {
  const fitted = fitText(paragraph, box, maxFontSize, fonts);
  if (!fitted) return undefined;
  const lines = place(fitted, paragraph.text, box, align);
  return { fontSize: fitted.fontSize, lines };
}

/** Part of a text as one unbroken line, its baseline starting at the origin. */
export function layOutLine(
  whole: StyledText,
  text: string,
  fontSize: number,
  fonts: Fonts,
): TextLine {
  const row = rowOf(shapedWordsOf({ ...whole, text }, fonts, whole.text));
  return placeRow(row, text, fontSize, 0, 0);
}
