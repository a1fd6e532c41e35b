import type { Reading } from '../types/motion';

export interface Motion {
  /**
   * Reports the accelerometer until the returned function is called. With no
   * sensor, or no permission to use it, no reading ever comes.
   */
  watch(listener: (reading: Reading) => void): () => void;
}
