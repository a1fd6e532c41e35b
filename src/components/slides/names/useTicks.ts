import { useMemo, useState } from 'react';
import { LIMITS } from '../../../constants/limits';
import type { Doubt, Guest } from '../../../formats/guestList/guests';
import { fold } from '../../../sign/search';
import { useAppSelector } from '../../../store/hooks';
import { selectDeckSigns } from '../../../store/slices/decksSlice';
import { occurrenceKeys } from '../occurrenceKeys';

const DOUBTS: Record<Doubt, string> = {
  tooLong: `Over ${LIMITS.textLength} characters`,
  heading: 'Looks like a heading',
  aboveHeadings: 'Above the headings',
  noName: 'Nothing in the name column',
  notAName: 'Looks like an address or a number',
  openQuote: 'A quotation mark is never closed',
};

export interface GuestEntry extends Guest {
  key: string;
  flag?: string;
  isTicked: boolean;
}

/** Flags the guests that need a look, and keeps the user's ticks as the list changes. */
export function useTicks(guests: Guest[], deckId: string) {
  const signs = useAppSelector(state => selectDeckSigns(state, deckId));
  const inDeck = useMemo(
    () => new Set(signs.map(sign => fold(sign.nameText.trim()))),
    [signs],
  );
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const flagged = useMemo(() => {
    const keyOf = occurrenceKeys();
    return guests.map((guest): GuestEntry => {
      const name = fold(guest.name);
      const key = keyOf(name);
      const objection = guest.doubt
        ? DOUBTS[guest.doubt]
        : inDeck.has(name) && 'Already in this deck';
      const remark = key.endsWith(' 1') ? undefined : 'Listed more than once';
      return { ...guest, key, flag: objection || remark, isTicked: !objection };
    });
  }, [guests, inDeck]);

  const entries = useMemo(
    () =>
      flagged.map(entry => {
        const isTicked = ticks[entry.key];
        return isTicked === undefined || entry.doubt === 'tooLong'
          ? entry
          : { ...entry, isTicked };
      }),
    [flagged, ticks],
  );
  const tick = (some: GuestEntry[], isTicked: boolean) =>
    setTicks(last => ({
      ...last,
      ...Object.fromEntries(some.map(entry => [entry.key, isTicked])),
    }));

  return { entries, tick };
}
