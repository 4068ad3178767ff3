import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { belongsToJobs, listLatestShifts } from '@/features/shifts/domain/shiftQueries';
import { getMonthShifts, type ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { type CalendarMonth } from '@/utils/calendarDate';

import { listPeriodGroups, type PeriodGroup } from '../domain/periodGroups';
import { matchesSearchTerms } from '../domain/shiftSearch';

/** Lists the pay periods of the latest `shiftLimit` shifts that match `searchTerms`. */
export function listLatestGroups(
  jobs: readonly Job[],
  shiftsByMonth: ShiftsByMonth,
  shiftLimit: number,
  searchTerms: readonly string[] = [],
): PeriodGroup[] {
  const isMatch = (shift: Shift): boolean =>
    belongsToJobs(shift, jobs) && matchesSearchTerms(shift, searchTerms);
  const latestShifts = listLatestShifts(shiftsByMonth, shiftLimit, isMatch);
  return listPeriodGroups(jobs, shiftsByMonth, latestShifts, isMatch);
}

/** Lists the pay periods that have a shift in `month`, newest first. */
export function listMonthGroups(
  jobs: readonly Job[],
  shiftsByMonth: ShiftsByMonth,
  month: CalendarMonth,
): PeriodGroup[] {
  const monthShifts = [...getMonthShifts(shiftsByMonth, month)].reverse();
  return listPeriodGroups(jobs, shiftsByMonth, monthShifts);
}
