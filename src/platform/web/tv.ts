import { Refusal } from '../../types/refusal';
import { tvInWindow } from './tvWindow';

interface PlacedScreen extends Screen {
  left: number;
  top: number;
}

// The Window Management API, which only Chromium has.
declare const window: {
  screen: { isExtended?: boolean };
  getScreenDetails(): Promise<{
    screens: PlacedScreen[];
    currentScreen: PlacedScreen;
  }>;
};

const NOT_ALLOWED =
  "The browser isn't letting Hailcard use the other screen. Allow window management in the site's settings.";

export const tv = tvInWindow(async () => {
  if (!window.screen.isExtended) return undefined;
  const details = await window.getScreenDetails().catch(() => {
    throw new Refusal(NOT_ALLOWED);
  });
  const other = details.screens.find(one => one !== details.currentScreen);
  if (!other) return undefined;
  const { left: x, top: y, width, height } = other;
  const isConnected = () => details.screens.includes(other);
  return { x, y, width, height, isConnected };
});
