import type { Pause } from '../../formats/png/splitAlpha';

const SLICE_MS = 40;

/** A pause that waits only once the work has run for a while. */
export function pacing(): Pause {
  let due = Date.now() + SLICE_MS;
  const rest = async () => {
    await new Promise(resolve => setTimeout(resolve));
    due = Date.now() + SLICE_MS;
  };
  return () => (Date.now() < due ? undefined : rest());
}
