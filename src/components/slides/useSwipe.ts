import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { usePaging } from './usePaging';

const ALONG: [number, number] = [-10, 10];
// A stroke across the pages is left alone: it may be the swipe that exits.
const ACROSS: [number, number] = [-30, 30];
const FLING_SECONDS = 0.15;
const SHORTEST_SWIPE = 16;
const TURNING_SHARE = 0.2;
const GIVE_AT_ENDS = 0.15;
const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Follows the finger. `position` counts pages, so it holds when the device turns. */
export function useSwipe(
  { shown, ready, turnBy }: ReturnType<typeof usePaging>,
  width: number,
  isTurned: boolean,
) {
  const position = useSharedValue(shown);
  const restingAt = useSharedValue(shown);
  const grabbedAt = useSharedValue(shown);
  const first = Math.min(shown, ...ready);
  const last = Math.max(shown, ...ready);

  useLayoutEffect(() => {
    if (restingAt.get() === shown) return;
    restingAt.set(shown);
    position.set(shown);
  }, [shown, restingAt, position]);

  const pan = isTurned
    ? Gesture.Pan().activeOffsetY(ALONG).failOffsetX(ACROSS)
    : Gesture.Pan().activeOffsetX(ALONG).failOffsetY(ACROSS);
  const gesture = pan
    .withTestId('pager')
    .onStart(() => {
      'worklet';
      cancelAnimation(position);
      grabbedAt.set(position.get());
    })
    .onUpdate(event => {
      'worklet';
      const travel = isTurned ? event.translationY : event.translationX;
      const pulled = grabbedAt.get() - travel / width;
      const held = clamp(pulled, first, last);
      position.set(held + (pulled - held) * GIVE_AT_ENDS);
    })
    .onEnd((event, isFinished) => {
      'worklet';
      const travel = isTurned ? event.translationY : event.translationX;
      const speed = isTurned ? event.velocityY : event.velocityX;
      const reach = (travel + speed * FLING_SECONDS) * Math.sign(travel);
      const turns =
        isFinished &&
        Math.abs(travel) > SHORTEST_SWIPE &&
        reach > width * TURNING_SHARE;
      const step = turns ? -Math.sign(travel) : 0;
      restingAt.set(clamp(restingAt.get() + step, first, last));
      position.set(withTiming(restingAt.get(), GLIDE));
      if (turns) scheduleOnRN(turnBy, step);
    });

  return { gesture, position };
}
