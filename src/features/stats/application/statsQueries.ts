import type { Job } from '@/features/jobs/domain/job.types';
import { memoizeByRange } from '@/features/pay/application/memoizeByRange';
import { getEarnings, getShiftEarnings } from '@/features/pay/application/payQueries';
import { hasRecords } from '@/features/pay/domain/earnings';
import { MAX_WORKDAY_DISTANCE_DAYS } from '@/features/pay/domain/inputRange';
import { listOverlappingPayItems } from '@/features/pay/domain/overlappingPayItems';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { findRecordRange } from '@/features/pay/domain/recordRange';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getYear,
  getYearRange,
  splitRangeByMonth,
} from '@/utils/calendarDate';

import { splitPeriod } from '../domain/chartBuckets';
import {
  calculateShiftTotals,
  mergeShiftTotals,
  omitUntippedGroups,
  type ShiftTotals,
} from '../domain/shiftTotals';
import type {
  PeriodComparison,
  PeriodKind,
  RangeEarnings,
  Stats,
  StatsPeriod,
} from '../domain/stats.types';
import { getComparisonRanges, getPeriodRange } from '../domain/statsPeriods';
import { calculateTipStats } from '../domain/tipStats';

interface StatsQuery {
  /** They must share a currency. */
  jobs: readonly Job[];
  records: PayRecords;
  periodKind: PeriodKind;
  /** Any day of the period. Defaults to `today`. */
  date?: CalendarDate;
  today: CalendarDate;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** `range` is within one month. The pay engine runs only when a payout must be shared. */
const getMonthTotals = memoizeByRange((job, records, range) => {
  const payItems = listOverlappingPayItems(job, records.payItems, range);
  const hasPayout = payItems.some(({ kind }) => kind === 'tipPayout');
  return calculateShiftTotals(listJobShifts(job.id, records.shiftsByMonth, range), job, (shift) =>
    hasPayout ? getShiftEarnings(job, records, shift).payoutTipsCents : 0,
  );
});

/** Fills the caches that `getStats` reads for one job and calendar month. */
export function precalculateStats(job: Job, records: PayRecords, monthRange: DateRange): void {
  getEarnings([job], records, monthRange);
  getMonthTotals(job, records, monthRange);
}

function getShiftTotals({ jobs, records }: StatsQuery, range: DateRange): ShiftTotals {
  const monthRanges = splitRangeByMonth(range);
  const jobTotals = jobs.map((job) =>
    mergeShiftTotals(monthRanges.map((monthRange) => getMonthTotals(job, records, monthRange))),
  );
  return mergeShiftTotals(jobTotals.map(omitUntippedGroups));
}

function getRangeEarnings({ jobs, records }: StatsQuery, range: DateRange): RangeEarnings {
  return { range, earnings: getEarnings(jobs, records, range) };
}

/** A fixed workday can date pay before the first shift's start day or after the last one's. */
function getWorkdayRange({ kind, range }: StatsPeriod): DateRange {
  const marginDays = kind === 'all' ? MAX_WORKDAY_DISTANCE_DAYS : 0;
  return { start: addDays(range.start, -marginDays), end: addDays(range.end, marginDays) };
}

function getComparison(
  query: StatsQuery,
  { kind, range }: StatsPeriod,
): PeriodComparison | undefined {
  if (kind === 'all') return undefined;
  const ranges = getComparisonRanges(kind, range, query.today);
  const previousTotal = getRangeEarnings(query, ranges.previousTotal);
  if (!hasRecords(previousTotal.earnings)) return undefined;
  return {
    kind,
    current: getRangeEarnings(query, ranges.current),
    previous: getRangeEarnings(query, ranges.previous),
    previousTotal,
  };
}

/** Returns every figure of the Stats tab, or undefined when `query.jobs` have no record at all. */
export function getStats(query: StatsQuery): Stats | undefined {
  const { jobs, records, periodKind: kind, today, date = today, firstWeekday } = query;
  const historyRange = findRecordRange(jobs, records);
  if (!historyRange) return undefined;

  const range = kind === 'all' ? historyRange : getPeriodRange(kind, date, firstWeekday);
  const period = { kind, range };
  const buckets = splitPeriod(period, firstWeekday, historyRange.end);
  const totals = getShiftTotals(query, range);
  const year = Math.min(getYear(range.end), getYear(today));
  return {
    period,
    historyRange,
    earnings: getEarnings(jobs, records, getWorkdayRange(period)),
    bucketUnit: buckets.unit,
    buckets: buckets.ranges.map((bucketRange) => getRangeEarnings(query, bucketRange)),
    comparison: getComparison(query, period),
    tips: calculateTipStats(totals),
    distance: {
      periodTotal: totals.distance,
      year,
      yearTotal: getShiftTotals(query, getYearRange(year)).distance,
    },
  };
}
