import { useState } from 'react';

import { logError } from '@/core/errorLog';
import { isStorageFailure } from '@/core/storage/storageErrors';
import { useCancellableTask } from '@/core/useCancellableTask';
import type { BatchOptions } from '@/utils/batches';

import { BackupError, type BackupErrorReason } from '../domain/backupErrors';

type BackupTaskName = 'creating' | 'derivingKey' | 'unlocking' | 'validating' | 'restoring';

export interface BackupTask {
  /** Undefined while no task runs. */
  runningName: BackupTaskName | undefined;
  fraction: number;
  /** Why the last task failed. */
  failure: BackupErrorReason | 'storage' | 'unexpected' | undefined;
  /** Resolves to undefined when `task` fails or is cancelled, or an earlier one is still running. */
  runTask<Result>(
    name: BackupTaskName,
    task: (options: BatchOptions) => Promise<Result>,
  ): Promise<Result | undefined>;
  /** Sets `failure` from an error outside a task. */
  reportFailure(error: unknown): void;
  /** Aborts the running task, and clears `failure`. */
  cancelTask(): void;
}

export function useBackupTask(): BackupTask {
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [latestName, setLatestName] = useState<BackupTaskName>();
  const [failure, setFailure] = useState<BackupTask['failure']>();

  function reportFailure(error: unknown): void {
    logError('runBackupTask', error);
    if (error instanceof BackupError) setFailure(error.reason);
    else setFailure(isStorageFailure(error) ? 'storage' : 'unexpected');
  }

  return {
    runningName: progress === undefined ? undefined : latestName,
    fraction: progress ?? 0,
    failure,
    reportFailure,
    async runTask(name, task) {
      setLatestName(name);
      setFailure(undefined);
      try {
        return await runTask(task);
      } catch (error) {
        reportFailure(error);
        return undefined;
      }
    },
    cancelTask() {
      cancelTask();
      setFailure(undefined);
    },
  };
}
