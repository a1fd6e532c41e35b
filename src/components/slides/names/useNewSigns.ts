import { useCallback, useState } from 'react';
import type { Guest } from '../../../formats/guestList/guests';
import { signFieldsOf } from '../../../formats/guestList/signFields';
import { designOf, drawsName, newSign } from '../../../sign/newSign';
import { startingTitle } from '../../../sign/titleChoice';
import { useAppSelector } from '../../../store/hooks';
import { selectDeckSigns } from '../../../store/slices/decksSlice';
import type { Sign } from '../../../types/sign';

const BLANK = newSign('example', '', {});

/** The design and title for the new signs. They start out like the deck's last. */
export function useNewSigns(deckId: string) {
  const last = useAppSelector(state =>
    selectDeckSigns(state, deckId).findLast(drawsName),
  );
  const [design, setDesign] = useState(() => designOf(last ?? BLANK));
  const [title, setTitle] = useState(startingTitle('none'));
  const signFor = useCallback(
    (guest?: Guest): Sign => ({
      ...BLANK,
      ...design,
      ...(guest && signFieldsOf(guest, title)),
    }),
    [design, title],
  );
  return { title, setTitle, setDesign, signFor };
}
