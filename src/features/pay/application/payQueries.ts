import type { Job } from '@/features/jobs/domain/job.types';
import { getNextPayPeriod, getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { listTerms } from '@/features/jobs/domain/terms';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { getMonthShifts } from '@/features/shifts/domain/shiftsByMonth';
import {
  type CalendarDate,
  type DateRange,
  listMonths,
  splitRangeByMonth,
} from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { type CalculatedPeriod, calculatePeriod } from '../domain/calculatedPeriod';
import { summarizeWeeks } from '../domain/calculatePay';
import { sumEarnings } from '../domain/earnings';
import type { WeekPay } from '../domain/engine/weekPay';
import { getInputRange, getWorkdayRange, includePayoutRanges } from '../domain/inputRange';
import { isEntryInLine, listRangeEntries } from '../domain/lineEntries';
import { listDatedPayItems, listOverlappingPayItems } from '../domain/overlappingPayItems';
import type {
  Earnings,
  HourlyPayLine,
  PayBreakdown,
  PayInputs,
  PayRecords,
} from '../domain/pay.types';
import { calculateQualifiedOvertime, type QualifiedOvertime } from '../domain/qualifiedOvertime';
import {
  calculatePayItemEarnings,
  calculateRangeEarnings,
  calculateShiftEarnings,
} from '../domain/recordEarnings';
import { memoizeByRange } from './memoizeByRange';

/** Returns the start days of the shifts whose time can change the pay of `range`. */
export function getRequiredRange(job: Job, range: DateRange): DateRange {
  return getInputRange({ job }, range);
}

/** Selects the records that the pay of `range` depends on. The shifts are oldest first. */
export function getPayInputs(job: Job, records: PayRecords, range: DateRange): PayInputs {
  const requiredRange = getRequiredRange(job, range);
  const payItems = listOverlappingPayItems(job, records.payItems, requiredRange);
  const shiftRange = includePayoutRanges(requiredRange, payItems);
  return { job, shifts: listJobShifts(job.id, records.shiftsByMonth, shiftRange), payItems, range };
}

const getCalculatedPeriod = memoizeByRange((job, records, period) =>
  calculatePeriod(getPayInputs(job, records, period)),
);

/** Lists the pay periods that overlap `range`, oldest first. */
function listPeriods(job: Job, records: PayRecords, range: DateRange): CalculatedPeriod[] {
  let period = getPayPeriod(job, range.start);
  const periods = [getCalculatedPeriod(job, records, period)];
  while (period.end < range.end) {
    period = getNextPayPeriod(job, period);
    periods.push(getCalculatedPeriod(job, records, period));
  }
  return periods;
}

function listPeriodsAround(job: Job, records: PayRecords, date: CalendarDate): CalculatedPeriod[] {
  return listPeriods(job, records, getWorkdayRange(job, { start: date, end: date }));
}

/** Lists, once each, the whole workweeks of the pay periods that overlap `range`. */
function listWeeks(job: Job, records: PayRecords, range: DateRange): WeekPay[] {
  const weeks = listPeriods(job, records, range).flatMap((period) => period.weeks);
  return weeks.filter((week, index) => week.rules.startDay !== weeks[index - 1]?.rules.startDay);
}

/** `range` is within one month. */
const getMonthEarnings = memoizeByRange((job, records, range) =>
  calculateRangeEarnings(listPeriods(job, records, getWorkdayRange(job, range)), {
    job,
    shifts: listJobShifts(job.id, records.shiftsByMonth, range),
    payItems: listDatedPayItems(job, records.payItems, range),
    range,
  }),
);

/**
 * Totals `jobs`, which must share a currency. The wages of whole pay periods are the sum of their
 * grosses, and the totals of adjacent ranges add up to that of both.
 */
export function getEarnings(jobs: readonly Job[], records: PayRecords, range: DateRange): Earnings {
  const currencies = [...new Set(jobs.map((job) => job.currency))];
  if (currencies.length > 1) {
    throw new Error(`jobs must share one currency, received ${currencies.join(', ')}`);
  }
  const months = listMonths(range);
  // Reading every month first makes those that are missing load together.
  months.forEach((month) => getMonthShifts(records.shiftsByMonth, month, months));
  const monthRanges = splitRangeByMonth(range);
  return sumEarnings(
    jobs.flatMap((job) =>
      monthRanges.map((monthRange) => getMonthEarnings(job, records, monthRange)),
    ),
  );
}

/** Returns the earnings of the whole of one stored shift. An amount per week is in its last shift. */
export function getShiftEarnings(job: Job, records: PayRecords, shift: Shift): Earnings {
  return calculateShiftEarnings(job, listPeriodsAround(job, records, shift.date), shift);
}

/** Returns the earnings of one stored pay item. A tip payout that shifts share has none itself. */
export function getPayItemEarnings(job: Job, records: PayRecords, item: PayItem): Earnings {
  return calculatePayItemEarnings(listPeriodsAround(job, records, item.date), item);
}

/** Returns the lines of any range. Its gross equals the wages from `getEarnings`. */
export const getPayBreakdown = memoizeByRange((job, records, range): PayBreakdown => {
  const period = getPayPeriod(job, range.start);
  if (period.start === range.start && period.end === range.end) {
    return getCalculatedPeriod(job, records, period).breakdown;
  }
  const { wagesCents } = getEarnings([job], records, range);
  return summarizeWeeks(listWeeks(job, records, range), range, job.currency, wagesCents);
});

/** Returns the minutes that one shift has in `line`, a line of the breakdown of `range`. */
export function getLineMinutes(
  job: Job,
  records: PayRecords,
  range: DateRange,
  line: HourlyPayLine,
  shiftId: string,
): number {
  const entries = listRangeEntries(listWeeks(job, records, range), range).filter(
    (entry) => entry.recordId === shiftId && isEntryInLine(entry, line),
  );
  return sumBy(entries, (entry) => entry.quantity);
}

/** Returns undefined when no part of `range` is under US rules. */
export function getQualifiedOvertime(
  job: Job,
  records: PayRecords,
  range: DateRange,
): QualifiedOvertime | undefined {
  const hasUsRules = listTerms(job, range).some(
    ({ ruleSetId }) => getRuleSet(ruleSetId).usesRegularRate,
  );
  return hasUsRules ? calculateQualifiedOvertime(listWeeks(job, records, range), range) : undefined;
}
