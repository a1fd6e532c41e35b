import { useEffect, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { useServices } from '../common';

/** Keeps the screen on while `isNeeded`, unless Settings says otherwise. */
export function useKeepAwake(isNeeded: boolean) {
  const { screen } = useServices();
  const isAllowed = useAppSelector(state => selectSettings(state).keepAwake);
  const isWanted = isNeeded && isAllowed;
  const [isHeld, setIsHeld] = useState(true);
  const [attempt, setAttempt] = useState(0);

  useEffect(
    () => (isWanted ? screen.keepAwake(setIsHeld) : undefined),
    [screen, isWanted, attempt],
  );

  const isRefused = isWanted && !isHeld;
  const retry = () => {
    if (isRefused) setAttempt(attempt + 1);
  };
  return { isRefused, retry };
}
