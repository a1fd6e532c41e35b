import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Follows a worklet's result, with a render only when it changes. */
export function useAnimatedState<Value>(initial: Value, read: () => Value) {
  const [state, setState] = useState(initial);
  useAnimatedReaction(read, (value, last) => {
    if (value !== last) scheduleOnRN(setState, value);
  });
  return state;
}
