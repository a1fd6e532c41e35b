import { useEffect, useEffectEvent, useState } from 'react';

interface Outcome<Value> {
  value?: Value;
  error?: unknown;
}

/** Runs a job once, on mounting. Both fields are missing until it ends. */
export function useOutcome<Value>(job: () => Promise<Value>): Outcome<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const run = useEffectEvent(job);
  useEffect(() => {
    run().then(
      value => setOutcome({ value }),
      (error: unknown) => setOutcome({ error }),
    );
  }, []);
  return outcome;
}
