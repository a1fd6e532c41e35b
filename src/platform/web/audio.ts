import type { Audio } from '../../services/audio';

export const audio: Audio = {};
