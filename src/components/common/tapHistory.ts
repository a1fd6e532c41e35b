import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_SLOP = 24;

let previousTap = { controlId: '', x: 0, y: 0, time: -Infinity };

/**
 * Records a tap on `controlId`. `isStrayDoubleTap` is true for the second half of
 * a double tap that began on another control, since replaced or covered.
 */
export function recordTap(
  controlId: string,
  event: Partial<GestureResponderEvent> | undefined,
) {
  // Keyboard and screen reader activations have no coordinates.
  if (!event?.nativeEvent?.pageX) return { isStrayDoubleTap: false };
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  // Native events carry the touch time; DOM events have only `timeStamp`.
  const time = timestamp ?? event.timeStamp;
  const isStrayDoubleTap =
    controlId !== previousTap.controlId &&
    time - previousTap.time < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_SLOP;
  previousTap = { controlId, x, y, time };
  return { isStrayDoubleTap };
}
