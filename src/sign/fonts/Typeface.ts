import type { Font, Glyph as FontGlyph } from 'fontkit/core';
import type { Glyph } from '../../types/scene';
import type { Face } from '../families';
import { RecentCache } from '../RecentCache';
import { openFont } from './openFont';
import { readGlyph } from './readGlyph';

/** A stretch of text in ems, measured from where its baseline starts. */
export interface Extent {
  advance: number;
  /** The edges of the ink, with y pointing down. Infinite when there is none. */
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const emptyExtent = (): Extent => ({
  advance: 0,
  left: Infinity,
  right: -Infinity,
  top: Infinity,
  bottom: -Infinity,
});

export interface Shaped extends Extent {
  /** From left to right. */
  glyphs: { glyph: Glyph; x: number; y: number; text: string }[];
}

/** The fonts that have been loaded. */
export interface Fonts {
  /** The device's language, which decides between Han faces. */
  language: string | null;
  get(face: Face): Typeface;
}

/** An open font that remembers the words it has shaped. */
export class Typeface {
  private readonly font: Font;
  private readonly words = new RecentCache<Shaped>(1000);
  private readonly glyphs: Record<number, Glyph> = {};

  constructor(
    private readonly face: Face,
    bytes: Uint8Array,
  ) {
    this.font = openFont(bytes);
  }

  shape(text: string, direction: 'ltr' | 'rtl'): Shaped {
    return this.words.get(direction + text, () => this.layOut(text, direction));
  }

  private layOut(text: string, direction: string): Shaped {
    // Inter's alternates would turn "->" into an arrow and the x of 4x4 into ×.
    const features = this.face.startsWith('Inter') ? { calt: false } : [];
    const run = this.font.layout(text, features, null, null, direction);
    const em = this.font.unitsPerEm;
    const shaped: Shaped = { ...emptyExtent(), glyphs: [] };
    run.glyphs.forEach((source, index) => {
      const {
        xAdvance = 0,
        xOffset = 0,
        yOffset = 0,
      } = run.positions[index] ?? {};
      const glyph = this.glyphFor(source);
      const x = shaped.advance + xOffset / em;
      const y = -yOffset / em;
      shaped.advance += xAdvance / em;
      if (glyph.parts.length) {
        shaped.left = Math.min(shaped.left, x + glyph.bounds.minX / em);
        shaped.right = Math.max(shaped.right, x + glyph.bounds.maxX / em);
        shaped.top = Math.min(shaped.top, y - glyph.bounds.maxY / em);
        shaped.bottom = Math.max(shaped.bottom, y - glyph.bounds.minY / em);
      }
      const characters = String.fromCodePoint(...source.codePoints);
      // A joiner comes back as a space with no width.
      if (characters !== ' ' || xAdvance) {
        shaped.glyphs.push({ glyph, x, y, text: characters });
      }
    });
    return shaped;
  }

  private glyphFor(source: FontGlyph): Glyph {
    const { id } = source;
    return (this.glyphs[id] ??= readGlyph(
      source,
      `${this.face} ${id}`,
      this.font.unitsPerEm,
    ));
  }
}
