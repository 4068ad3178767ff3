import type { Job } from '@/features/jobs/domain/job.types';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { belongsToJobs } from '@/features/shifts/domain/shiftQueries';
import { groupBy, sumBy } from '@/utils/collections';

export interface Employer {
  /** Unique among the employers of one list. */
  key: string;
  name: string;
  address: string | undefined;
  currency: string;
  jobs: Job[];
  shifts: Shift[];
  netTipsCents: number;
}

export function getEmployerName(job: Job): string {
  return job.employer || job.name;
}

function getEmployerKey(job: Job): string {
  return `${job.currency} ${getEmployerName(job).toLowerCase()}`;
}

/** Lists the employers of `shifts`. Jobs with the same employer name and currency are one employer. */
export function listEmployers(allJobs: readonly Job[], allShifts: readonly Shift[]): Employer[] {
  return [...groupBy(allJobs, getEmployerKey)].flatMap(([key, jobs]) => {
    const [firstJob] = jobs;
    const shifts = allShifts.filter((shift) => belongsToJobs(shift, jobs));
    if (!firstJob || shifts.length === 0) return [];
    return {
      key,
      name: getEmployerName(firstJob),
      address: jobs.find((job) => job.employerAddress)?.employerAddress,
      currency: firstJob.currency,
      jobs,
      shifts,
      netTipsCents: sumBy(shifts, calculateNetTipsCents),
    };
  });
}
