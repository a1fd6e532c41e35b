import type { Box, CappedFrame, Frame, Size } from '../types/scene';
import type { Orientation, Sign } from '../types/sign';
import { inset } from './boxes';

export const LANDSCAPE: Size = { width: 844, height: 390 };
export const PORTRAIT: Size = { width: 390, height: 844 };

const MARGIN = 0.04;

/** The frame that a sign is previewed and designed on. */
export const frameOf = (sign: Pick<Sign, 'orientation'>): Size =>
  sign.orientation === 'portrait' ? PORTRAIT : LANDSCAPE;

/** Custom layers are positioned for one frame, so they can't follow the device. */
export const resolveOrientation = (sign: Sign): Orientation =>
  sign.templateId === 'custom' && sign.orientation === 'auto'
    ? 'landscape'
    : sign.orientation;

export const shortSideOf = ({ width, height }: Size): number =>
  Math.min(width, height);

export function safeAreaOf({ width, height, insets }: Frame): Box {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets ?? {};
  return {
    x: left,
    y: top,
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  };
}

/** Where a template may put ink: the safe area, less a margin. */
export const roomOf = (frame: Frame): Box =>
  inset(safeAreaOf(frame), MARGIN * shortSideOf(frame));

export const largestFontOn = (frame: CappedFrame): number =>
  Math.min(frame.height, frame.maxFontSize ?? Infinity);

/** A fixed font size counts points on the preview frame. This is one of them. */
export function pointOn(frame: Frame): number {
  const area = safeAreaOf(frame);
  return Math.min(
    Math.max(area.width, area.height) / LANDSCAPE.width,
    shortSideOf(area) / LANDSCAPE.height,
  );
}
