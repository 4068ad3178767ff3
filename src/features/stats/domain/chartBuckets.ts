import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  getMonth,
  getMonthRange,
  getWeekRange,
  getYear,
  getYearRange,
  listDates,
  listMonths,
} from '@/utils/calendarDate';

import type { BucketUnit, StatsPeriod } from './stats.types';

/** A chart by month is padded to this many months, so that a single bar does not fill it. */
const MIN_MONTH_COUNT = 6;
/** A longer history is charted by year. */
const MAX_MONTH_COUNT = 18;

interface BucketRanges {
  unit: BucketUnit;
  /** Oldest first. */
  ranges: DateRange[];
}

function splitWeek(week: DateRange): BucketRanges {
  return { unit: 'day', ranges: listDates(week).map((date) => ({ start: date, end: date })) };
}

function splitMonth(month: DateRange, firstWeekday: number): BucketRanges {
  const ranges: DateRange[] = [];
  let start = month.start;
  while (start <= month.end) {
    const weekEnd = getWeekRange(start, firstWeekday).end;
    ranges.push({ start, end: weekEnd < month.end ? weekEnd : month.end });
    start = addDays(weekEnd, 1);
  }
  return { unit: 'week', ranges };
}

function splitYear(year: DateRange, lastDate: CalendarDate): BucketRanges {
  const months = listMonths(year).filter(
    (month, index) => index < MIN_MONTH_COUNT || month <= getMonth(lastDate),
  );
  return { unit: 'month', ranges: months.map(getMonthRange) };
}

function splitHistory({ start, end }: DateRange): BucketRanges {
  if (addMonths(getMonth(start), MAX_MONTH_COUNT) <= getMonth(end)) {
    const length = getYear(end) - getYear(start) + 1;
    const ranges = Array.from({ length }, (_, index) => getYearRange(getYear(start) + index));
    return { unit: 'year', ranges };
  }
  const paddedStart = getMonthRange(addMonths(getMonth(end), 1 - MIN_MONTH_COUNT)).start;
  const months = listMonths({ start: start < paddedStart ? start : paddedStart, end });
  return { unit: 'month', ranges: months.map(getMonthRange) };
}

/** Splits `period` into the bars of the earnings chart. A year stops at the month of `lastDate`. */
export function splitPeriod(
  { kind, range }: StatsPeriod,
  firstWeekday: number,
  lastDate: CalendarDate,
): BucketRanges {
  switch (kind) {
    case 'week':
      return splitWeek(range);
    case 'month':
      return splitMonth(range, firstWeekday);
    case 'year':
      return splitYear(range, lastDate);
    case 'all':
      return splitHistory(range);
  }
}
