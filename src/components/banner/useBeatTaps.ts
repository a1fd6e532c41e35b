import { useRef } from 'react';
import { bpmOf, withTap } from '../../play/banner/beat';
import { useAppDispatch } from '../../store/hooks';
import { changeBanner } from '../../store/thunks/banner';

/** Returns a tap handler that sets the banner's beat. */
export function useBeatTaps(): () => void {
  const dispatch = useAppDispatch();
  const taps = useRef<number[]>([]);
  return () => {
    const beatAt = Date.now();
    taps.current = withTap(taps.current, beatAt);
    const bpm = bpmOf(taps.current);
    dispatch(changeBanner(bpm ? { beatAt, bpm } : { beatAt }));
  };
}
