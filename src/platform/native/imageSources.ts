import type { ImageSources } from '../../services/imageSources';

export const imageSources: ImageSources = {};
