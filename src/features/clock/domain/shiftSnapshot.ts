import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { STALE_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { MS_PER_MINUTE } from '@/utils/localTime';
import { joinParts } from '@/utils/text';

import { getCurrentRoleId } from './runningShift';
import type { SnapshotJob, SnapshotShift } from './shiftSnapshot.types';

export const STALE_AFTER_MS = STALE_SHIFT_MINUTES * MS_PER_MINUTE;

export function toSnapshotJob(job: Job, roleId: string): SnapshotJob {
  return { jobId: job.id, roleId, title: joinParts([job.name, getRoleName(job, roleId)]) };
}

export function toSnapshotShift(
  shift: RunningShift | null,
  jobs: readonly Job[],
): SnapshotShift | undefined {
  if (!shift) return undefined;
  const job = jobs.find(({ id }) => id === shift.jobId);
  return {
    shiftId: shift.id,
    jobId: shift.jobId,
    title: joinParts([job?.name, getRoleName(job, getCurrentRoleId(shift))]),
    startMs: shift.startMs,
    isOnBreak: shift.breakStartMs !== undefined,
  };
}
