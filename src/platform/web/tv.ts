import type { Tv } from '../../services/tv';

export const tv: Tv = {};
