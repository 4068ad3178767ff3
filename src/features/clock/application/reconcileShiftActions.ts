import { logError } from '@/core/errorLog';
import type { Services } from '@/services/services.types';

import { applyPendingActions } from '../domain/applyPendingActions';
import { resolveTimeZone } from '../domain/resolveTimeZone';
import { toSnapshotShift } from '../domain/shiftSnapshot';
import { enqueueActivityTask } from './activityQueue';

type ReconcileServices = Pick<Services, 'clock' | 'database' | 'shiftActivity'>;

/** Native views show the snapshot alone once the queue is empty, so it is updated first. */
async function updateSnapshotShift({ database, shiftActivity }: ReconcileServices): Promise<void> {
  const snapshot = await shiftActivity.readSnapshot();
  if (!snapshot) return;
  const { runningShift, jobs } = database.store.getState();
  await shiftActivity.writeSnapshot({
    ...snapshot,
    runningShift: toSnapshotShift(runningShift, jobs),
  });
}

async function drainActionQueue(services: ReconcileServices): Promise<void> {
  const { clock, database, shiftActivity } = services;
  const pendingActions = await shiftActivity.listPendingActions();
  // A shift needs a job, so the queue waits for onboarding or a restore.
  if (pendingActions.length === 0 || database.store.getState().jobs.length === 0) return;

  const actions = pendingActions.map((pending) => resolveTimeZone(pending, clock.getTimeZone()));
  await database.commit((records) => applyPendingActions(records, actions));
  await updateSnapshotShift(services);
  await shiftActivity.acknowledgeActions(pendingActions.map(({ actionId }) => actionId));
}

/**
 * Saves the taps made on the lock screen and the widget. It never rejects: after a failure it
 * resolves to false, and the actions stay queued for the next call.
 */
export async function reconcileShiftActions(services: ReconcileServices): Promise<boolean> {
  try {
    await enqueueActivityTask(() => drainActionQueue(services));
    return true;
  } catch (error) {
    logError('reconcileShiftActions', error);
    return false;
  }
}

/** Removes the queued taps without saving them. */
export function discardShiftActions({ shiftActivity }: ReconcileServices): Promise<void> {
  return enqueueActivityTask(async () => {
    const pendingActions = await shiftActivity.listPendingActions();
    await shiftActivity.acknowledgeActions(pendingActions.map(({ actionId }) => actionId));
  });
}
