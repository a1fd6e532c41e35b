import { useCallback, useState } from 'react';

interface Paging {
  shown: number;
  /** Where the user has asked to be. It is shown once it is ready. */
  wanted: number;
  ready: number[];
}

const mountedOf = ({ shown, wanted }: Paging) =>
  Math.abs(wanted - shown) > 1
    ? [shown, wanted]
    : [shown - 1, shown, shown + 1];

function settled(paging: Paging, count: number): Paging {
  const within = (page: number) => Math.max(0, Math.min(count - 1, page));
  const wanted = within(paging.wanted);
  const shown = paging.ready.includes(wanted) ? wanted : within(paging.shown);
  const mounted = mountedOf({ ...paging, shown, wanted });
  const ready = mounted.filter(page => paging.ready.includes(page));
  return { shown, wanted, ready };
}

/** Which pages to mount and show. One stays up until the next can be drawn. */
export function usePaging(count: number, start: number) {
  const [last, setPaging] = useState<Paging>({
    shown: start,
    wanted: start,
    ready: [],
  });
  const change = useCallback(
    (changes: (paging: Paging) => Partial<Paging>) =>
      setPaging(paging => settled({ ...paging, ...changes(paging) }, count)),
    [count],
  );
  const turnBy = useCallback(
    (pages: number) => change(({ wanted }) => ({ wanted: wanted + pages })),
    [change],
  );
  const markReady = useCallback(
    (page: number) => change(({ ready }) => ({ ready: [...ready, page] })),
    [change],
  );

  const paging = settled(last, count);
  const mounted = mountedOf(paging).filter(page => page >= 0 && page < count);
  const ready = mounted.filter(page => paging.ready.includes(page));
  return { shown: paging.shown, mounted, ready, turnBy, markReady };
}
