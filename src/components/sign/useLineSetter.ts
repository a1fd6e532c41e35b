import { useMemo } from 'react';
import { layOutLine } from '../../sign/text/layOutText';
import type { TextLine } from '../../types/scene';
import { DEFAULT_FONT } from '../../types/sign';
import { useFonts } from './useFonts';

type SetLine = (part: string, fontSize: number) => TextLine;

/** Sets any part of a text as one line, its baseline starting at the origin. */
export function useLineSetter(text: string) {
  const paragraph = useMemo(
    () => ({ text, fontFamily: DEFAULT_FONT, bold: true }),
    [text],
  );
  const { fonts, retry } = useFonts([paragraph]);
  const setLine = useMemo<SetLine | undefined>(
    () => fonts && ((part, size) => layOutLine(paragraph, part, size, fonts)),
    [paragraph, fonts],
  );
  return { setLine, retry };
}
