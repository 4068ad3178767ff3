import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import type { DateRange } from '@/utils/calendarDate';

/** One pay period of one job. */
export interface PeriodGroup {
  job: Job;
  period: DateRange;
  /** Newest first. */
  shifts: Shift[];
}

/**
 * Lists the pay periods that contain `seedShifts`, in their order, each with all of its shifts that
 * satisfy `isMatch`. Appending to `seedShifts` therefore only appends groups.
 */
export function listPeriodGroups(
  jobs: readonly Job[],
  shiftsByMonth: ShiftsByMonth,
  seedShifts: readonly Shift[],
  isMatch: (shift: Shift) => boolean = () => true,
): PeriodGroup[] {
  const groups: PeriodGroup[] = [];
  const groupedShifts = new Set<Shift>();
  for (const seedShift of seedShifts) {
    const job = jobs.find(({ id }) => id === seedShift.jobId);
    if (!job || groupedShifts.has(seedShift)) continue;
    const period = getPayPeriod(job, seedShift.date);
    const shifts = listJobShifts(job.id, shiftsByMonth, period).filter(isMatch).reverse();
    for (const shift of shifts) groupedShifts.add(shift);
    groups.push({ job, period, shifts });
  }
  return groups;
}
