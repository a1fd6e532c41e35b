import type { Face } from '../sign/families';
import { Typeface, type Fonts } from '../sign/fonts/Typeface';
import { Refusal } from '../types/refusal';
import type { Services } from '.';
import type { FontFiles } from './fonts';

export const FONT_FAILED = "A font couldn't be loaded.";

/** Opens each font once, when a text first needs it. */
class FontShelf implements Fonts {
  private readonly opened = new Map<Face, Typeface>();
  private readonly opening = new Map<Face, Promise<void>>();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly files: FontFiles,
    readonly language: string | null,
  ) {}

  /** Calls the listener whenever a font arrives. */
  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  has(faces: Face[]): boolean {
    return faces.every(face => this.opened.has(face));
  }

  get(face: Face): Typeface {
    const typeface = this.opened.get(face);
    if (!typeface) throw new Error(`${face} was used before it was loaded.`);
    return typeface;
  }

  /** Calling it again after a failure tries again. */
  async load(faces: Face[]): Promise<void> {
    for (const face of faces) {
      if (!this.opening.has(face)) this.opening.set(face, this.open(face));
    }
    await Promise.all(faces.map(face => this.opening.get(face)));
  }

  private async open(face: Face) {
    try {
      this.opened.set(face, new Typeface(face, await this.files.read(face)));
    } catch (cause) {
      this.opening.delete(face);
      throw new Refusal(FONT_FAILED, { cause });
    }
    this.listeners.forEach(listener => listener());
  }
}

const shelves = new WeakMap<FontFiles, FontShelf>();

export function fontShelfOf({
  fonts,
  locale,
}: Pick<Services, 'fonts' | 'locale'>): FontShelf {
  const shelf = shelves.get(fonts) ?? new FontShelf(fonts, locale.language);
  shelves.set(fonts, shelf);
  return shelf;
}
