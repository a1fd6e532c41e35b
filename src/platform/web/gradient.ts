import type { Gradient } from '../../services/gradient';

export const gradient: Gradient = {};
