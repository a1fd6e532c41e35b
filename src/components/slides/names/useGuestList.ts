import { useEffect, useMemo, useState } from 'react';
import type { Columns } from '../../../formats/guestList/columns';
import { guestsOf } from '../../../formats/guestList/guests';
import type * as Reader from '../../../formats/guestList/readGuestList';
import type { Separator } from '../../../formats/guestList/split';
import { messageFor } from '../../../types/refusal';

export const UNREADABLE = "That list couldn't be read.";

interface Reading {
  list?: Reader.GuestList;
  problem?: string;
}

function useReading(text: string, separator?: Separator): Reading {
  const [reader, setReader] = useState<typeof Reader | null>();
  useEffect(() => {
    import('../../../formats/guestList/readGuestList').then(setReader, () =>
      setReader(null),
    );
  }, []);

  return useMemo(() => {
    if (reader === null) return { problem: UNREADABLE };
    try {
      return { list: reader?.readGuestList(text, separator) };
    } catch (error) {
      return { problem: messageFor(error, UNREADABLE) };
    }
  }, [reader, text, separator]);
}

/** The guests in a text, by the guessed separator and columns or the user's own. */
export function useGuestList(text: string) {
  const [separator, setSeparator] = useState<Separator>();
  const { list, problem } = useReading(text, separator);

  // Chosen columns outlive a corrected name, but not a list of another shape.
  const shape = JSON.stringify([
    list?.guess,
    list?.columns.map(({ at }) => at),
  ]);
  const [choice, setChoice] = useState<{ shape: string; columns: Columns }>();
  const columns = choice?.shape === shape ? choice.columns : list?.guess;

  const guests = useMemo(
    () => (list && columns ? guestsOf(list, columns) : []),
    [list, columns],
  );
  return {
    list,
    problem,
    columns,
    guests,
    setSeparator,
    setColumns: (chosen: Columns) => setChoice({ shape, columns: chosen }),
  };
}
