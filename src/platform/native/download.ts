import type { Download } from '../../services/download';

export const download: Download = {};
