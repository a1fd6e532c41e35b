import { tvInWindow } from '../src/platform/web/tvWindow';

/** A pop-up on this screen stands in for a second display. */
export const popUpTv = tvInWindow(async () => ({
  x: 80,
  y: 80,
  width: 960,
  height: 540,
  isConnected: () => true,
}));
