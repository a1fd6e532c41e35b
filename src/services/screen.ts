import type { Orientation } from '../types/sign';

/** Gives back what was taken, or stops a listener. */
export type Release = () => void;

/** The device's own screen. A platform leaves out what it doesn't have. */
export interface Screen {
  /** Whether a person could turn it in their hands. */
  isHandheld(): boolean;
  /** Reports whether the system agreed, and again if it changes its mind. */
  keepAwake(report: (isHeld: boolean) => void): Release;
  brighten?(): Release;
  /** Hides the browser around the page. It keeps Esc to itself meanwhile. */
  fill?(orientation: Orientation, onEscape: () => void): Release;
  /**
   * Keys pressed outside fields and sheets, named as in `Home`, `Shift+Tab`
   * and `Mod+z`. The listener returns true for a key that it has used.
   */
  onKey?(listener: (key: string) => boolean | void): Release;
}
