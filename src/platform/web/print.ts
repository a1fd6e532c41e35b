import type { Print } from '../../services/print';

export const print: Print = {};
