import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Job } from '../../services/export/job';
import { messageFor } from '../../types/refusal';

const FAILED = "The export didn't finish. Try again.";

/** Runs one export at a time. Leaving the screen cancels it. */
export function useExportJob() {
  const [progress, setProgress] = useState<number>();
  const [problem, setProblem] = useState<string>();
  const running = useRef<AbortController>(undefined);

  const cancel = useCallback(() => {
    running.current?.abort();
    setProgress(undefined);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function run(work: (job: Job) => Promise<void>) {
    cancel();
    const { signal } = (running.current = new AbortController());
    const onProgress = (share?: number) => {
      if (!signal.aborted) setProgress(share);
    };
    setProblem(undefined);
    onProgress(0);
    try {
      await work({ signal, onProgress });
    } catch (error) {
      if (!signal.aborted) setProblem(messageFor(error, FAILED));
    }
    onProgress(undefined);
  }
  return { progress, problem, run, cancel };
}
