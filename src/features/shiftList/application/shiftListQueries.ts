import type { Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRequiredRange } from '@/features/pay/application/payQueries';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { belongsToJobs, listLatestShifts } from '@/features/shifts/domain/shiftQueries';
import { type CalendarMonth, filterMonthsInRange } from '@/utils/calendarDate';

import { listPeriodGroups, type PeriodGroup } from '../domain/periodGroups';
import { matchesSearchTerms } from '../domain/shiftSearch';

type ShiftRecords = Pick<Records, 'shiftsByMonth' | 'unloadedMonths'>;

/** Omits the groups whose totals depend on a month that is still loading. */
function filterLoadedGroups(
  groups: readonly PeriodGroup[],
  unloadedMonths: readonly CalendarMonth[],
): PeriodGroup[] {
  return groups.filter(
    ({ job, period }) =>
      filterMonthsInRange(unloadedMonths, getRequiredRange(job, period)).length === 0,
  );
}

/** Lists the pay periods of the latest `shiftLimit` shifts that match `searchTerms`. */
export function listLatestGroups(
  jobs: readonly Job[],
  { shiftsByMonth, unloadedMonths }: ShiftRecords,
  shiftLimit: number,
  searchTerms: readonly string[] = [],
): PeriodGroup[] {
  const isMatch = (shift: Shift): boolean =>
    belongsToJobs(shift, jobs) && matchesSearchTerms(shift, searchTerms);
  const latestShifts = listLatestShifts(shiftsByMonth, shiftLimit, isMatch);
  const groups = listPeriodGroups(jobs, shiftsByMonth, latestShifts, isMatch);
  return filterLoadedGroups(groups, unloadedMonths);
}

/** Lists the pay periods that have a shift in `month`, newest first. */
export function listMonthGroups(
  jobs: readonly Job[],
  { shiftsByMonth, unloadedMonths }: ShiftRecords,
  month: CalendarMonth,
): PeriodGroup[] {
  const monthShifts = [...(shiftsByMonth[month] ?? [])].reverse();
  return filterLoadedGroups(listPeriodGroups(jobs, shiftsByMonth, monthShifts), unloadedMonths);
}
