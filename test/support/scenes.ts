import { buildScene } from '../../src/sign/buildScene';
import { Typeface } from '../../src/sign/fonts/Typeface';
import { frameOf } from '../../src/sign/frames';
import { fontBytes } from './fontFiles';
import { aSign } from './records';

const opened = {};

/** Fonts that open on the spot. */
export const diskFonts = {
  language: 'en',
  get: face => (opened[face] ??= new Typeface(face, fontBytes(face))),
};

/** `options` may hold `logos`, by id, and `placeholder`. */
export const sceneOf = (sign, frame = frameOf(sign), options = {}) =>
  buildScene(sign, frame, { fonts: diskFonts, logos: {}, ...options });

/** The name as it is drawn on a sign with these fields. */
export const drawnName = (fields, frame, options) =>
  sceneOf(aSign('sign', fields), frame, options).items.find(
    item => item.layerId === 'name',
  );

export const glyphsOf = item => item.lines.flatMap(line => line.glyphs);

export const linesOf = item => item.lines.map(line => line.text);
