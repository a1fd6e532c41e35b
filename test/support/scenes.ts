import { buildScene } from '../../src/sign/buildScene';
import { Typeface } from '../../src/sign/fonts/Typeface';
import { frameOf } from '../../src/sign/frames';
import { fontBytes } from './fontFiles';

const opened = {};

/** Fonts that open on the spot. */
export const diskFonts = {
  language: 'en',
  get: face => (opened[face] ??= new Typeface(face, fontBytes(face))),
};

/** `options` may hold `logos`, by id, and `placeholder`. */
export const sceneOf = (sign, frame = frameOf(sign), options = {}) =>
  buildScene(sign, frame, { fonts: diskFonts, logos: {}, ...options });
