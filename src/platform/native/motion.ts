import type { Motion } from '../../services/motion';

export const motion: Motion = {};
