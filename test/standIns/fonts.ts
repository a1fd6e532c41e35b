import { fontBytes } from '../support/fontFiles';

/** The real font files, read from the disk. */
export const fontsStandIn = () => ({ read: async face => fontBytes(face) });
