import { useEffect, useRef, useState } from 'react';

import type { BatchOptions } from '@/utils/batches';

import { BackupError, type BackupErrorReason } from '../domain/backupErrors';

export type BackupTaskName = 'creating' | 'derivingKey' | 'unlocking' | 'validating' | 'restoring';

export interface BackupTask {
  /** Undefined while no task runs. */
  runningName: BackupTaskName | undefined;
  percent: number;
  /** Why the last task failed. */
  failure: BackupErrorReason | 'storage' | undefined;
  /** Does nothing while another task runs. A cancelled task never reaches `onSuccess`. */
  runTask<Result>(
    name: BackupTaskName,
    task: (options: BatchOptions) => Promise<Result>,
    onSuccess?: (result: Result) => void,
  ): void;
  /** Aborts the running task, and clears `failure`. */
  cancelTask(): void;
}

/** Runs one long task at a time, and aborts it on unmount. */
export function useBackupTask(): BackupTask {
  const controllerRef = useRef<AbortController>(undefined);
  const [runningName, setRunningName] = useState<BackupTaskName>();
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<BackupTask['failure']>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishTask(reason?: BackupTask['failure']): void {
    controllerRef.current = undefined;
    setRunningName(undefined);
    setFailure(reason);
  }

  return {
    runningName,
    percent,
    failure,
    runTask(name, task, onSuccess) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setRunningName(name);
      setPercent(0);
      setFailure(undefined);
      task({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) }).then(
        (result) => {
          if (signal.aborted) return;
          finishTask();
          onSuccess?.(result);
        },
        (error: unknown) => {
          if (!signal.aborted) finishTask(error instanceof BackupError ? error.reason : 'storage');
        },
      );
    },
    cancelTask() {
      controllerRef.current?.abort();
      finishTask();
    },
  };
}
