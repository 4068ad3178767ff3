import type { Job } from '@/features/jobs/domain/job.types';
import { listRoles } from '@/features/jobs/domain/roles';

import { listLatestShifts } from './shiftQueries';
import type { ShiftsByMonth } from './shiftsByMonth';

/** Returns the role id of the job's last shift if the job still has it, or else its first role. */
export function getDefaultRoleId(job: Job, shiftsByMonth: ShiftsByMonth): string {
  const roleIds = listRoles(job).map(({ id }) => id);
  const [firstRoleId = job.roles[0].id] = roleIds;
  if (roleIds.length <= 1) return firstRoleId;
  const [lastShift] = listLatestShifts(shiftsByMonth, 1, (shift) => shift.jobId === job.id);
  return lastShift && roleIds.includes(lastShift.roleId) ? lastShift.roleId : firstRoleId;
}
