import { useState } from 'react';
import type { Guest } from '../../../formats/guestList/guests';
import { signFieldsOf } from '../../../formats/guestList/signFields';
import { designOf, drawsName, newSign } from '../../../sign/newSign';
import { startingTitle } from '../../../sign/titleChoice';
import { useAppSelector } from '../../../store/hooks';
import { selectDeckSigns } from '../../../store/slices/decksSlice';

/** The design and title for the new signs. They start out like the deck's last. */
export function useNewSigns(deckId: string) {
  const signs = useAppSelector(state => selectDeckSigns(state, deckId));
  const last = signs.findLast(drawsName);
  const [design, setDesign] = useState(last && designOf(last));
  const [title, setTitle] = useState(startingTitle('none'));
  const fieldsFor = (guest?: Guest) => ({
    ...design,
    ...(guest && signFieldsOf(guest, title)),
  });
  const previewOf = (guest?: Guest) => newSign('preview', '', fieldsFor(guest));
  return { title, setTitle, setDesign, fieldsFor, previewOf };
}
