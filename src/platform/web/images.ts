import type { Images } from '../../services/images';

export const images: Images = {};
