import { useCallback, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectDeck } from '../../store/slices/decksSlice';
import { selectSign } from '../../store/slices/signsSlice';

/** The ticked ids in select mode, which ends once they have been deleted. */
export function useSelection() {
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  const isSpent = useAppSelector(state =>
    [...(ticked ?? [])].some(
      id => !selectSign(state, id) && !selectDeck(state, id),
    ),
  );
  const toggle = useCallback((id: string) => {
    setTicked(before => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);
  return { ticked: isSpent ? undefined : ticked, setTicked, toggle };
}
