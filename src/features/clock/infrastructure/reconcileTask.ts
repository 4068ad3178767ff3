import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { connectErrorLog, logError } from '@/core/errorLog';
import type { Services } from '@/services/services.types';

import { reconcileShiftActions } from '../application/reconcileShiftActions';

const TASK_NAME = 'reconcile-shift-actions';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call it at module scope: the system runs the task with no React tree. */
export function registerReconcileTask(services: Services): void {
  defineTask(TASK_NAME, async () => {
    connectErrorLog(services);
    await services.database.open();
    const isReconciled = await reconcileShiftActions(services);
    return isReconciled ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  // The user can turn background work off. The queue is then read when the app next opens.
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => logError('registerReconcileTask', error),
  );
}
