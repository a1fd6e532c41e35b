import type { Picture } from '../../services/picture';

export const picture: Picture = {};
