export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The surface a sign fills. Text and logos stay clear of the insets. */
export interface Frame extends Size {
  insets?: Insets;
}

export interface CappedFrame extends Frame {
  /** Caps the letters, so that cards on one table look like a set. */
  maxFontSize?: number;
}

export interface PathCommand {
  command:
    'moveTo' | 'lineTo' | 'quadraticCurveTo' | 'bezierCurveTo' | 'closePath';
  args: number[];
}

/** One filled outline, in font units with y pointing up. */
export interface GlyphPart {
  commands: PathCommand[];
  /** The same outline, in relative commands that start from the origin. */
  svgPath: string;
  /** Set on the layers of a colour emoji; otherwise the text's colour. */
  colour?: string;
}

export interface Glyph {
  /** Unique across all fonts. */
  key: string;
  unitsPerEm: number;
  advance: number;
  bounds: { minX: number; minY: number; maxX: number; maxY: number };
  parts: GlyphPart[];
}

export interface PlacedGlyph {
  glyph: Glyph;
  /** The glyph's origin on the baseline, in scene units with y pointing down. */
  x: number;
  y: number;
  /** The em size, in scene units. */
  size: number;
  /** The characters this glyph stands for; empty on the rest of a cluster. */
  text: string;
}

export interface TextLine {
  /** The line as typed. */
  text: string;
  /** From left to right, spaces included. */
  glyphs: PlacedGlyph[];
  ink: Box;
}

export interface TextItem {
  kind: 'text';
  layerId: string;
  colour: string;
  fontSize: number;
  lines: TextLine[];
}

export interface LogoItem {
  kind: 'logo';
  layerId: string;
  logoId: string;
  /** The PNG, relative to the documents folder. */
  path: string;
  /** Has the logo's own proportions. */
  box: Box;
}

export interface ShapeItem {
  kind: 'shape';
  layerId: string;
  shape: 'rectangle' | 'ellipse';
  colour: string;
  box: Box;
  cornerRadius: number;
}

export type SceneItem = TextItem | LogoItem | ShapeItem;

/** A finished layout. Every output draws one; none lays anything out. */
export interface Scene extends Size {
  background: string;
  /** The sign's full text, for screen readers. */
  label: string;
  /** From back to front. */
  items: SceneItem[];
}
