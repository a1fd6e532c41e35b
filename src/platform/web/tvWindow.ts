import type { Tv, TvFeed, TvSignal, TvSlide } from '../../services/tv';
import { Refusal } from '../../types/refusal';
import type { Box, Size } from '../../types/scene';

const NAME = 'hailcard-tv';
const CHECK_MS = 500;
const BLOCKED =
  'The browser blocked the TV window. Allow pop-ups, then try again.';

export interface TvPlace extends Box {
  isConnected(): boolean;
}

/** The app's side: opens a window at the place found, and hands it scenes. */
export function tvInWindow(findPlace: () => Promise<TvPlace | undefined>): Tv {
  let popup: Window | null = null;
  let slide: TvSlide | undefined;
  let report: ((size: Size | undefined) => void) | undefined;
  let check: ReturnType<typeof setInterval> | undefined;

  function hear({ source, data }: MessageEvent<Size>) {
    if (!popup || source !== popup) return;
    report?.(data);
    if (slide) popup.postMessage(slide);
  }

  function close() {
    clearInterval(check);
    removeEventListener('message', hear);
    popup?.close();
    popup = null;
    slide = undefined;
  }

  return {
    async open() {
      const place = await findPlace();
      if (!place) return undefined;
      const { x, y, width, height } = place;
      if (popup && !popup.closed) {
        return { width: popup.innerWidth, height: popup.innerHeight };
      }
      close();
      const bounds = `left=${x},top=${y},width=${width},height=${height}`;
      popup = window.open('/', NAME, bounds);
      if (!popup) throw new Refusal(BLOCKED);
      addEventListener('message', hear);
      // No event tells a window that its pop-up was closed.
      check = setInterval(() => {
        if (popup?.closed || !place.isConnected()) report?.(undefined);
      }, CHECK_MS);
      return { width, height };
    },
    onChange(listener) {
      report = listener;
      return () => (report = undefined);
    },
    async show(next) {
      slide = next;
      popup?.postMessage(slide);
    },
    close,
    throwConfetti: () => popup?.postMessage('confetti'),
    fill() {
      // Lends the press to the pop-up, which needs one to go full screen.
      const lending = { targetOrigin: origin, delegate: 'fullscreen' };
      popup?.postMessage('fill', lending);
    },
  };
}

const feed: TvFeed = listener => {
  const listening = new AbortController();
  const { signal } = listening;
  const app: Window | null = window.opener;
  const sendSize = () =>
    app?.postMessage({ width: innerWidth, height: innerHeight });

  function hear(event: MessageEvent<TvSignal | 'fill'>) {
    if (event.source !== app || event.origin !== origin) return;
    if (event.data !== 'fill') listener(event.data);
    else document.documentElement.requestFullscreen().catch(() => undefined);
  }

  addEventListener('message', hear, { signal });
  addEventListener('resize', sendSize, { signal });
  sendSize();
  return () => listening.abort();
};

/** The window's side. Set only in a window that `tvInWindow` opened. */
export const tvFeed = window.name === NAME ? feed : undefined;
