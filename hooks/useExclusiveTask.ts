import { useEffect, useRef } from 'react';

interface ExclusiveTask {
  /** Ignores `task` while another one runs. `onError` is not called for an aborted task. */
  runExclusively: (
    task: (signal: AbortSignal) => Promise<void>,
    onError: (error: unknown) => void,
  ) => Promise<void>;
  /** Aborts the running task, as unmounting does. */
  abortTask: () => void;
}

export function useExclusiveTask(): ExclusiveTask {
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    runExclusively: async (task, onError) => {
      if (controllerRef.current) return;
      const controller = new AbortController();
      controllerRef.current = controller;
      await task(controller.signal).catch((error: unknown) => {
        if (!controller.signal.aborted) onError(error);
      });
      controllerRef.current = null;
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}
