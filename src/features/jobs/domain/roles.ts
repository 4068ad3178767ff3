import type { ShiftsByMonth } from '@/features/shifts/domain/shift.types';
import { listLatestShifts } from '@/features/shifts/domain/shiftQueries';

import type { Job } from './job.types';

/** Lists the roles that a new shift can take, oldest first. `undefined` is the role with no name. */
export function listRoles(job: Pick<Job, 'rates'>): (string | undefined)[] {
  return [...new Set(job.rates.filter((rate) => !rate.archived).map((rate) => rate.role))];
}

/** Returns the role of the job's last shift if the job still has it, or else its first role. */
export function getDefaultRole(job: Job, shiftsByMonth: ShiftsByMonth): string | undefined {
  const roles = listRoles(job);
  if (roles.length === 1) return roles[0];
  const [lastShift] = listLatestShifts(shiftsByMonth, 1, (shift) => shift.jobId === job.id);
  return lastShift && roles.includes(lastShift.role) ? lastShift.role : roles[0];
}
