import {
  create,
  registerFormat,
  registerShaper,
  type Font,
} from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { HangulShaper } from 'fontkit/shapers/HangulShaper';
import { HebrewShaper } from 'fontkit/shapers/HebrewShaper';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import { MyanmarShaper } from 'fontkit/shapers/MyanmarShaper';
import { ThaiShaper } from 'fontkit/shapers/ThaiShaper';
import { UniversalShaper } from 'fontkit/shapers/UniversalShaper';

// fontkit's main entry would add the web font formats and a Brotli decoder.
registerFormat(TTFFont);
[
  ArabicShaper,
  HangulShaper,
  HebrewShaper,
  IndicShaper,
  MyanmarShaper,
  ThaiShaper,
  UniversalShaper,
].forEach(shaper => registerShaper(shaper));

export function openFont(bytes: Uint8Array): Font {
  const font = create(bytes);
  if ('fonts' in font) throw new Error('Expected one font, not a collection.');
  return font;
}
