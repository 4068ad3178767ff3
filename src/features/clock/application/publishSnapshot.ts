import type { Services } from '@/services/services.types';

import { STALE_AFTER_MS, toSnapshotShift } from '../domain/shiftSnapshot';
import type { SnapshotJob, SnapshotLabels } from '../domain/shiftSnapshot.types';
import { enqueueActivityTask } from './activityQueue';

export function publishSnapshot(
  { database, shiftActivity }: Services,
  startJob: SnapshotJob | undefined,
  labels: SnapshotLabels,
): Promise<void> {
  return enqueueActivityTask(() => {
    const { runningShift, jobs } = database.store.getState();
    return shiftActivity.writeSnapshot({
      runningShift: toSnapshotShift(runningShift, jobs),
      startJob,
      staleAfterMs: STALE_AFTER_MS,
      labels,
    });
  });
}
