// Lists the characters of each bundled font, so that the app can choose fonts
// without opening them. Run it after changing a font.
import { create } from 'fontkit';
import { writeFileSync } from 'node:fs';
import { faceOf, FAMILIES } from '../src/sign/families';
import { fontBytes } from '../test/support/fontFiles';

function charactersOf(family) {
  const [regular, bold] = [false, true].map(isBold =>
    create(fontBytes(faceOf(family, isBold))),
  );
  // Noto Sans has Devanagari too, but the font made for it is a third the size.
  const isLeftOut = code =>
    family === 'Noto Sans' &&
    /\p{scx=Deva}/u.test(String.fromCodePoint(code)) &&
    code >= 0x900;
  return [...new Set(bold.characterSet)]
    .filter(code =>
      [regular, bold].every(font => font.hasGlyphForCodePoint(code)),
    )
    .filter(code => !isLeftOut(code))
    .sort((a, b) => a - b);
}

/** The lengths of the stretches that are absent and present, by turns. */
function stretchesOf(codes) {
  const lengths = [];
  let end = 0;
  for (const code of codes) {
    if (code > end || lengths.length === 0) lengths.push(code - end, 0);
    lengths[lengths.length - 1] += 1;
    end = code + 1;
  }
  return lengths.join(' ');
}

const coverage = Object.fromEntries(
  FAMILIES.map(family => [family, stretchesOf(charactersOf(family))]),
);
writeFileSync(
  'src/assets/fonts/coverage.json',
  `${JSON.stringify(coverage, null, 2)}\n`,
);
