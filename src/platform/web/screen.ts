import type { Screen } from '../../services/screen';
import type { Orientation } from '../../types/sign';

const isHandheld = () => matchMedia('(pointer: coarse)').matches;

const keepAwake: Screen['keepAwake'] = report => {
  const holding = new AbortController();
  const { signal } = holding;
  async function request() {
    const lock = await navigator.wakeLock.request('screen');
    if (signal.aborted) return lock.release();
    lock.addEventListener('release', () => signal.aborted || report(false));
    signal.addEventListener('abort', () => void lock.release());
    report(true);
  }
  request().catch(() => signal.aborted || report(false));
  return () => holding.abort();
};

const SWITCH_MS = 1000;

let wanted: Orientation | undefined;

// Each call may be missing or refused, and the page then just fills its window.
async function settleFullScreen() {
  try {
    if (wanted && !document.fullscreenElement) {
      if (!navigator.userActivation.isActive) return;
      await document.documentElement.requestFullscreen();
    }
    if (!wanted) await document.exitFullscreen();
    else if (wanted === 'auto') window.screen.orientation.unlock();
    else await window.screen.orientation.lock(wanted);
  } catch {}
}

const fill: Screen['fill'] = (orientation, onEscape) => {
  const filling = new AbortController();
  const { signal } = filling;
  let switchedAt = -Infinity;
  const noticeSwitch = (event: Event) => (switchedAt = event.timeStamp);
  // Full screen also ends for another tab and, on a handheld, for Back or a call.
  function noticeEscape({ timeStamp }: Event) {
    if (document.fullscreenElement || isHandheld()) return;
    if (document.hasFocus() && timeStamp - switchedAt > SWITCH_MS) onEscape();
  }
  wanted = orientation;
  void settleFullScreen();
  // After a reload, browsers grant full screen only to a touch or a click.
  addEventListener('click', settleFullScreen, { signal });
  document.addEventListener('fullscreenchange', noticeEscape, { signal });
  document.addEventListener('visibilitychange', noticeSwitch, { signal });
  // A thumb that rests on a logo is a long press.
  addEventListener('contextmenu', event => event.preventDefault(), { signal });
  return () => {
    filling.abort();
    wanted = undefined;
    // Deferred, so that a change of orientation stays in full screen.
    queueMicrotask(settleFullScreen);
  };
};

function isForAControl({ target, key }: KeyboardEvent) {
  const pressed = key === ' ' || key === 'Enter' ? ', [role=button]' : '';
  const controls = `input, textarea, select, [role=dialog]${pressed}`;
  return target instanceof Element && target.closest(controls) !== null;
}

function nameOf({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent) {
  const held = [
    (ctrlKey || metaKey) && 'Mod',
    altKey && 'Alt',
    shiftKey && 'Shift',
  ].filter(Boolean);
  return [...held, key.length === 1 ? key.toLowerCase() : key].join('+');
}

const onKey: Screen['onKey'] = listener => {
  function handle(event: KeyboardEvent) {
    const isHeldSpace = event.repeat && event.key === ' ';
    if (isHeldSpace || isForAControl(event)) return;
    if (listener(nameOf(event))) event.preventDefault();
  }
  addEventListener('keydown', handle);
  return () => removeEventListener('keydown', handle);
};

export const screen: Screen = { isHandheld, keepAwake, fill, onKey };
