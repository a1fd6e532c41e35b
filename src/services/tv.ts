import type { Scene, Size } from '../types/scene';
import type { Release } from './screen';

/** A second display. A mirror of the first can't be told from none. */
export interface Tv {
  /** Takes the display and gives its size, or nothing when there is none. */
  open(): Promise<Size | undefined>;
  /** Reports a new size, or nothing when the display has gone. */
  onChange(listener: (size: Size | undefined) => void): Release;
  show(slide: TvSlide): Promise<void>;
  close(): void;
  /** Only where the display shows more than a still picture. */
  throwConfetti?(): void;
  /** Only where going full screen takes a press of its own. */
  fill?(): void;
}

export interface TvSlide {
  scene: Scene;
  keepAwake: boolean;
}

export type TvSignal = TvSlide | 'confetti';

/** How the browser window on the second display hears from the app. */
export type TvFeed = (listener: (signal: TvSignal) => void) => Release;
