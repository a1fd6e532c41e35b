import type { FontFiles } from '../../services/fonts';

export const fonts: FontFiles = {};
