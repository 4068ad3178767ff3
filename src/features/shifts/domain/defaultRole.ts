import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';

import { listLatestShifts } from './shiftQueries';
import type { ShiftsByMonth } from './shiftsByMonth';

/** Returns the role of the job's last shift if the job still has it, or else its first role. */
export function getDefaultRole(job: Job, shiftsByMonth: ShiftsByMonth): string | undefined {
  const roles = listRoles(job);
  if (roles.length === 1) return roles[0];
  const [lastShift] = listLatestShifts(shiftsByMonth, 1, (shift) => shift.jobId === job.id);
  return lastShift && roles.includes(lastShift.role) ? lastShift.role : roles[0];
}
