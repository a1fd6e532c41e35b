/** A finger or the mouse button, in the drawing's own coordinates. */
export interface Contact {
  phase: 'down' | 'move' | 'up';
  id: number | string;
  x: number;
  y: number;
  time: number;
}

export type Gesture = 'tap' | 'doubleClick' | 'twoFingerTap' | 'swipeDown';

export const MOUSE = 'mouse';

const TAP_MS = 400;
const TAP_SLOP = 16;
const TOGETHER_MS = 150;
const DOUBLE_CLICK_MS = 450;
const SWIPE_MS = 1200;
// Shares of the height. The system keeps swipes from the very edge for itself.
const SWIPE_STARTS_WITHIN = 0.2;
const SWIPE_LENGTH = 0.3;
const SHORTEST_SWIPE = 120;

interface Stroke {
  from: Contact;
  to: Contact;
  hasStrayed: boolean;
}

export interface Tracking {
  /** The contacts that landed together last. Earlier ones are a grip. */
  strokes: Stroke[];
  lastClick?: Contact;
  /** What the latest contact completed. */
  gesture?: Gesture;
}

export const UNTOUCHED: Tracking = { strokes: [] };

const isNear = (a: Contact, b: Contact) =>
  Math.hypot(a.x - b.x, a.y - b.y) <= TAP_SLOP;

const isTap = ({ from, to, hasStrayed }: Stroke) =>
  !hasStrayed && to.time - from.time <= TAP_MS;

function isSwipeDown({ from, to }: Stroke, height: number) {
  const drop = to.y - from.y;
  return (
    from.y <= height * SWIPE_STARTS_WITHIN &&
    drop >= Math.max(height * SWIPE_LENGTH, SHORTEST_SWIPE) &&
    drop >= 2 * Math.abs(to.x - from.x) &&
    to.time - from.time <= SWIPE_MS
  );
}

function gestureOf(strokes: Stroke[], height: number): Gesture | undefined {
  const [first, second, third] = strokes;
  if (!first || third) return undefined;
  if (strokes.every(isTap)) return second ? 'twoFingerTap' : 'tap';
  return !second && isSwipeDown(first, height) ? 'swipeDown' : undefined;
}

function withContact(strokes: Stroke[], contact: Contact): Stroke[] {
  if (contact.phase === 'down') {
    // iOS reports fingers that land together once for each view that they touch.
    const others = strokes.filter(({ from }) => from.id !== contact.id);
    return [
      ...others.filter(({ from }) => contact.time - from.time <= TOGETHER_MS),
      { from: contact, to: contact, hasStrayed: false },
    ];
  }
  return strokes.map(stroke => {
    const { from } = stroke;
    if (from.id !== contact.id) return stroke;
    const hasStrayed = stroke.hasStrayed || !isNear(from, contact);
    return { from, to: contact, hasStrayed };
  });
}

/** Follows contacts on a drawing of the given height, and names deliberate ones. */
export function track(
  { strokes: before, lastClick }: Tracking,
  contact: Contact,
  height: number,
): Tracking {
  const strokes = withContact(before, contact);
  if (strokes.some(({ to }) => to.phase !== 'up'))
    return { strokes, lastClick };

  const gesture = gestureOf(strokes, height);
  if (gesture !== 'tap' || contact.id !== MOUSE)
    return { strokes: [], gesture };
  const isSecondClick =
    lastClick &&
    isNear(lastClick, contact) &&
    contact.time - lastClick.time <= DOUBLE_CLICK_MS;
  return isSecondClick
    ? { strokes: [], gesture: 'doubleClick' }
    : { strokes: [], gesture, lastClick: contact };
}
