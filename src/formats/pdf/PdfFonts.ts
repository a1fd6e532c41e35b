import { strToU8, zlibSync } from 'fflate';
import type { Glyph, PlacedGlyph } from '../../types/scene';
import { glyphProcedure, opacityStates } from './glyphProcedure';
import { ref, type PdfFile } from './PdfFile';
import { hex, numbers, utf16 } from './syntax';

// A font could hold 256, but one block of a Unicode map holds 100.
const FONT_CAPACITY = 100;
// Past the space, which readers treat specially whatever it maps to.
const FIRST_CODE = 33;
// Given no text for a glyph, a reader would make some up from its code.
const NO_TEXT = '\u200b';

interface Font {
  name: string;
  unitsPerEm: number;
  characters: Character[];
}

interface Character {
  font: Font;
  /** Two hexadecimal digits. */
  code: string;
  glyph: Glyph;
  text: string;
  procedure: number;
}

/**
 * The scenes' own outlines as Type 3 fonts: each is stored once, and names can
 * be searched, with no font file to subset.
 */
export class PdfFonts {
  private readonly fonts: Font[] = [];
  private readonly characters = new Map<string, Character>();

  constructor(private readonly file: PdfFile) {}

  characterFor({ glyph, text }: PlacedGlyph): Character {
    const key = `${glyph.key} ${text}`;
    const known = this.characters.get(key);
    if (known) return known;
    const font = this.fontWithRoom(glyph.unitsPerEm);
    const character = {
      font,
      code: hex(FIRST_CODE + font.characters.length, 2),
      glyph,
      text: text || NO_TEXT,
      procedure: this.file.addStream(
        '/Filter/FlateDecode',
        zlibSync(strToU8(glyphProcedure(glyph))),
      ),
    };
    font.characters.push(character);
    this.characters.set(key, character);
    return character;
  }

  /** Writes the fonts, and returns their entries for the pages' resources. */
  finish(): string {
    return this.fonts
      .map(font => `${font.name} ${ref(this.write(font))}`)
      .join('');
  }

  private fontWithRoom(unitsPerEm: number): Font {
    const open = this.fonts.find(
      font =>
        font.unitsPerEm === unitsPerEm &&
        font.characters.length < FONT_CAPACITY,
    );
    if (open) return open;
    const font = { name: `/F${this.fonts.length}`, unitsPerEm, characters: [] };
    this.fonts.push(font);
    return font;
  }

  private write({ unitsPerEm, characters }: Font): number {
    const list = (entry: (character: Character) => string | number) =>
      characters.map(entry).join(' ');
    const glyphs = characters.map(({ glyph }) => glyph);
    const edges = (edge: keyof Glyph['bounds']) =>
      glyphs.map(glyph => glyph.bounds[edge]);
    const box = numbers(
      Math.min(...edges('minX')),
      Math.min(...edges('minY')),
      Math.max(...edges('maxX')),
      Math.max(...edges('maxY')),
    );
    const scale = 1 / unitsPerEm;
    return this.file.add(
      `/Type/Font/Subtype/Type3/FontBBox[${box}]` +
        `/Resources<</ExtGState<<${opacityStates(glyphs)}>>>>` +
        `/FontMatrix[${scale} 0 0 ${scale} 0 0]` +
        `/FirstChar ${FIRST_CODE}/LastChar ${FIRST_CODE + characters.length - 1}` +
        `/Widths[${list(c => c.glyph.advance)}]` +
        `/Encoding<</Differences[${FIRST_CODE}${list(c => `/g${c.code}`)}]>>` +
        `/CharProcs<<${list(c => `/g${c.code} ${ref(c.procedure)}`)}>>` +
        `/ToUnicode ${ref(this.file.addStream('', unicodeMap(characters)))}`,
    );
  }
}

const unicodeMap = (characters: Character[]) => `\
/CIDInit/ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo<</Registry(Adobe)/Ordering(UCS)/Supplement 0>>def
/CMapName/Adobe-Identity-UCS def/CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${characters.length} beginbfchar
${characters.map(({ code, text }) => `<${code}> <${utf16(text)}>`).join('\n')}
endbfchar
endcmap CMapName currentdict/CMap defineresource pop end end`;
