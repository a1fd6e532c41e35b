import type { Share } from '../../services/share';

export const share: Share = {};
