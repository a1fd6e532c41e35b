import { useEffect } from 'react';
import { pause } from '../../play/charades/game';
import { useAppDispatch } from '../../store/hooks';
import { makeMove, runRoundClock } from '../../store/thunks/charades';
import { useIsInFront } from '../display/useIsInFront';
import { useKeepAwake } from '../display/useKeepAwake';

/** Runs the round, awake, while it can be seen, and pauses it when it can't. */
export function useRoundClock(isPlaying: boolean) {
  const dispatch = useAppDispatch();
  const isInFront = useIsInFront();
  useKeepAwake(isPlaying && isInFront);

  useEffect(
    () => (isPlaying ? dispatch(runRoundClock()) : undefined),
    [dispatch, isPlaying],
  );
  useEffect(() => {
    const pauseRound = () => dispatch(makeMove(pause));
    return isInFront ? pauseRound : pauseRound();
  }, [dispatch, isInFront]);
}
