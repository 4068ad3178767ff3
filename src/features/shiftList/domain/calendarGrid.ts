import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { belongsToJobs } from '@/features/shifts/domain/shiftQueries';
import { calculateNetTipsCents } from '@/features/tips/domain/netTips';
import {
  addDays,
  getMonthRange,
  getWeekRange,
  listDates,
  type CalendarDate,
  type CalendarMonth,
} from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';

export interface CurrencyAmount {
  currency: string;
  cents: number;
}

/** Lists the whole weeks that overlap `month`, each as seven dates. */
export function listCalendarWeeks(month: CalendarMonth, firstWeekday: number): CalendarDate[][] {
  const { start, end } = getMonthRange(month);
  const weeks: CalendarDate[][] = [];
  for (let date = getWeekRange(start, firstWeekday).start; date <= end; date = addDays(date, 7)) {
    weeks.push(listDates(getWeekRange(date, firstWeekday)));
  }
  return weeks;
}

/** Returns one total for each currency in which `shifts` were worked. */
export function sumNetTipsByCurrency(
  jobs: readonly Job[],
  shifts: readonly Shift[],
): CurrencyAmount[] {
  return [...groupBy(jobs, (job) => job.currency)].flatMap(([currency, currencyJobs]) => {
    const currencyShifts = shifts.filter((shift) => belongsToJobs(shift, currencyJobs));
    if (currencyShifts.length === 0) return [];
    return { currency, cents: sumBy(currencyShifts, calculateNetTipsCents) };
  });
}
