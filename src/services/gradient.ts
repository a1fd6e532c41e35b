import type { ComponentType } from 'react';

export interface GradientProps {
  /** Evenly spaced. */
  colours: string[];
  /** Where the colours head, in degrees clockwise from the top. */
  angle: number;
}

/** Fills its parent with a linear gradient. */
export type Gradient = ComponentType<GradientProps>;
