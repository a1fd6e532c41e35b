import airHorn from './air-horn.wav';
import applause from './applause.wav';
import drumRoll from './drum-roll.wav';

export const SOUNDS = { applause, drumRoll, airHorn };
