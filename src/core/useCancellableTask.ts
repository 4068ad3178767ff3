import { useCallback, useEffect, useRef, useState } from 'react';

import type { BatchOptions } from '@/utils/batches';
import { yieldToEventLoop } from '@/utils/scheduling';

type Task<Result> = (options: Required<BatchOptions>) => Promise<Result>;

interface CancellableTask {
  /** The completed fraction, from 0 to 1. Undefined while no task is running. */
  progress: number | undefined;
  /** Resolves to undefined when `task` is cancelled, or when an earlier task is still running. */
  runTask: <Result>(task: Task<Result>) => Promise<Result | undefined>;
  cancelTask: () => void;
}

/** Runs one long task at a time. Unmounting cancels it. */
export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<number>();
  const controllerRef = useRef<AbortController>(undefined);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = undefined;
    setProgress(undefined);
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback(
    async <Result>(task: Task<Result>) => {
      if (controllerRef.current) return undefined;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (fraction: number): void => {
        if (!signal.aborted) setProgress(fraction);
      };
      try {
        onProgress(0);
        await yieldToEventLoop();
        const result = await task({ signal, onProgress });
        return signal.aborted ? undefined : result;
      } catch (error) {
        if (signal.aborted) return undefined;
        throw error;
      } finally {
        if (!signal.aborted) cancelTask();
      }
    },
    [cancelTask],
  );

  return { progress, runTask, cancelTask };
}
