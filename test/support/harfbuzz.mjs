// Shapes words with HarfBuzz, whose module Jest can't load.
// Reads [{ path, text, features }] and prints each one's glyphs as [id, x, y].
import * as hb from 'harfbuzzjs';
import { readFileSync } from 'node:fs';

const fonts = {};

function shape({ path, text, features }) {
  fonts[path] ??= new hb.Font(new hb.Face(new hb.Blob(readFileSync(path))));
  const buffer = new hb.Buffer();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  buffer.setFlags(hb.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
  hb.shape(fonts[path], buffer, features.map(hb.Feature.fromString));
  const glyphs = buffer.getGlyphInfos();
  let pen = 0;
  return buffer
    .getGlyphPositions()
    .map(({ xAdvance, xOffset, yOffset }, at) => {
      pen += xAdvance;
      return [glyphs[at].codepoint, pen - xAdvance + xOffset, yOffset];
    });
}

console.log(JSON.stringify(JSON.parse(readFileSync(0, 'utf8')).map(shape)));
