import { useEffect, useState } from 'react';

const LINGER_MS = 300;

/** Focus within a panel, outlasting a blur so a tap's target stays put. */
export function useLingeringFocus() {
  const [focus, setFocus] = useState<'in' | 'leaving' | 'out'>('out');

  useEffect(() => {
    if (focus !== 'leaving') return;
    const timer = setTimeout(() => setFocus('out'), LINGER_MS);
    return () => clearTimeout(timer);
  }, [focus]);

  const handlers = {
    onFocus: () => setFocus('in'),
    onBlur: () => setFocus('leaving'),
  };
  return [focus !== 'out', handlers] as const;
}
