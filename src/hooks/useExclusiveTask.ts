import { useEffect, useRef } from 'react';

interface ExclusiveTask {
  /** Does nothing while an earlier task runs, so a double tap starts one task. */
  runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void>;
  abortTask(): void;
}

/** Runs one long operation at a time, and aborts it when the component unmounts. */
export function useExclusiveTask(): ExclusiveTask {
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    async runTask(task) {
      if (controllerRef.current) {
        return;
      }
      controllerRef.current = new AbortController();
      await task(controllerRef.current.signal).finally(() => {
        controllerRef.current = null;
      });
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}
