import type { View } from 'react-native';
import type { Scene } from '../types/scene';

/** Asks the app to mount a scene, for a platform that can only capture views. */
export interface CaptureRequest {
  id: number;
  scene: Scene;
  /** Once the view is laid out and its logos have loaded. */
  onDrawn(view: View): void;
  onError(error: Error): void;
}

export interface Picture {
  /** The scene as a PNG, one pixel to each of its units. */
  draw(scene: Scene): Promise<Uint8Array>;
  /** The host gets each request, then undefined. Returns the way to stop. */
  host?(mount: (request: CaptureRequest | undefined) => void): () => void;
}
