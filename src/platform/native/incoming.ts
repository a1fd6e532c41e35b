import type { Incoming } from '../../services/incoming';

export const incoming: Incoming = {};
