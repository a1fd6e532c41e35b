import { useRef } from 'react';
import type {
  GestureResponderEvent,
  PointerEvent,
  ViewProps,
} from 'react-native';
import {
  MOUSE,
  track,
  UNTOUCHED,
  type Contact,
  type Gesture,
} from '../../play/gestures';
import type { Size } from '../../types/scene';
import { turnedPoint } from './turning';

type Phase = Contact['phase'];

/** Props that watch a view's touches without claiming them from a pager inside. */
export function useGestures(
  drawing: Size,
  isTurned: boolean,
  onLift: (gesture: Gesture | undefined) => void,
): ViewProps {
  const tracking = useRef(UNTOUCHED);

  function follow(contact: Contact) {
    const turned = isTurned && turnedPoint(contact.x, contact.y, drawing);
    const onDrawing = { ...contact, ...turned };
    tracking.current = track(tracking.current, onDrawing, drawing.height);
    if (contact.phase === 'up') onLift(tracking.current.gesture);
  }

  function followFingers(phase: Phase, event: GestureResponderEvent) {
    for (const touch of Array.from(event.nativeEvent.changedTouches)) {
      const { identifier: id, pageX: x, pageY: y } = touch;
      // Phones stamp the touch, which holds true while JavaScript is busy.
      follow({ phase, id, x, y, time: touch.timestamp ?? event.timeStamp });
    }
  }

  function followMouse(phase: Phase, event: PointerEvent) {
    const { pointerType, button, pageX: x, pageY: y } = event.nativeEvent;
    if (pointerType !== MOUSE || button > 0) return;
    follow({ phase, id: MOUSE, x, y, time: event.timeStamp });
  }

  return {
    onTouchStart: event => followFingers('down', event),
    onTouchMove: event => followFingers('move', event),
    onTouchEnd: event => followFingers('up', event),
    onTouchCancel: () => (tracking.current = UNTOUCHED),
    onPointerDown: event => followMouse('down', event),
    onPointerUp: event => followMouse('up', event),
  };
}
