import type { Job } from '@/features/jobs/domain/job.types';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { getMonthShifts, type ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import {
  type CalendarMonth,
  type DateRange,
  fromEpochDay,
  getMonthRange,
  listMonths,
  toEpochDay,
} from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { calculateGrossParts } from '../domain/engine/gross';
import { type LineAmount, sumLineAmounts } from '../domain/engine/lineTotals';
import { createPayTerms, type PayTerms } from '../domain/engine/payTerms';
import { sumMinutes } from '../domain/engine/segments';
import { calculateWeeks, clipWeeks, type WeekPay } from '../domain/engine/weekPay';
import { getInputRange, getWorkweekEndDay, getWorkweekStartDay } from '../domain/engine/workweeks';
import type { PayTotals } from '../domain/pay.types';

interface WeeksSummary {
  lineAmounts: LineAmount[];
  workedMinutes: number;
}

/** The workweeks that start in one month, with the month arrays that they were calculated from. */
interface MonthEntry {
  inputs: { month: CalendarMonth; shifts: readonly Shift[] }[];
  weeks: WeekPay[];
  /** Set when a range first covers all of `weeks`. */
  summary?: WeeksSummary;
}

type RangeTotals = Pick<PayTotals, 'workedMinutes' | 'grossCents'>;

interface JobCache {
  terms: PayTerms;
  entriesByMonth: Map<CalendarMonth, MonthEntry>;
  totalsByRange: Map<string, { entries: MonthEntry[]; totals: RangeTotals }>;
}

const getJobCache = memoizeByIdentity((job: Job): JobCache => ({
  terms: createPayTerms(job, getRuleSet(job.terms[0].ruleSetId)),
  entriesByMonth: new Map(),
  totalsByRange: new Map(),
}));

function calculateMonthEntry(
  terms: PayTerms,
  shiftsByMonth: ShiftsByMonth,
  month: CalendarMonth,
): MonthEntry {
  const { start, end } = getMonthRange(month);
  const firstStartDay = getWorkweekEndDay(terms, toEpochDay(start) - 1) + 1;
  const range = { start: fromEpochDay(firstStartDay), end };
  const inputs = listMonths(getInputRange(terms, range)).map((inputMonth, _index, months) => ({
    month: inputMonth,
    shifts: getMonthShifts(shiftsByMonth, inputMonth, months),
  }));
  const shifts = inputs.flatMap((input) => input.shifts);
  return { inputs, weeks: [...calculateWeeks(terms, shifts, range)] };
}

/** Lists the entries that cover `range`. Only those whose month arrays changed are recalculated. */
function listMonthEntries(job: Job, shiftsByMonth: ShiftsByMonth, range: DateRange): MonthEntry[] {
  const { terms, entriesByMonth } = getJobCache(job);
  const start = fromEpochDay(getWorkweekStartDay(terms, toEpochDay(range.start)));
  return listMonths({ start, end: range.end }).map((month) => {
    const cached = entriesByMonth.get(month);
    if (
      cached?.inputs.every((input) => input.shifts === getMonthShifts(shiftsByMonth, input.month))
    )
      return cached;
    const entry = calculateMonthEntry(terms, shiftsByMonth, month);
    entriesByMonth.set(month, entry);
    return entry;
  });
}

function createSummary(weeks: WeekPay[]): WeeksSummary {
  return {
    lineAmounts: sumLineAmounts(weeks.flatMap((week) => week.entries)),
    workedMinutes: sumBy(weeks, (week) => sumMinutes(week.segments)),
  };
}

/** Returns the whole workweeks that overlap `range`. */
export function getWeeks(job: Job, shiftsByMonth: ShiftsByMonth, range: DateRange): WeekPay[] {
  const firstDay = toEpochDay(range.start);
  const lastDay = toEpochDay(range.end);
  return listMonthEntries(job, shiftsByMonth, range)
    .flatMap((entry) => entry.weeks)
    .filter((week) => week.endDay >= firstDay && week.startDay <= lastDay);
}

function mergeEntries(entries: readonly MonthEntry[], range: DateRange): RangeTotals {
  const firstDay = toEpochDay(range.start);
  const lastDay = toEpochDay(range.end);
  const summaries = entries.map((entry) => {
    const isCovered = entry.weeks.every(
      (week) => week.startDay >= firstDay && week.endDay <= lastDay,
    );
    if (!isCovered) return createSummary([...clipWeeks(entry.weeks, range)]);
    entry.summary ??= createSummary(entry.weeks);
    return entry.summary;
  });
  const lineAmounts = sumLineAmounts(summaries.flatMap((summary) => summary.lineAmounts));
  return {
    workedMinutes: sumBy(summaries, (summary) => summary.workedMinutes),
    grossCents: calculateGrossParts(lineAmounts).grossCents,
  };
}

/** Totals the workdays in `range`. The result is cached until one of the range's months changes. */
export function getRangeTotals(
  job: Job,
  shiftsByMonth: ShiftsByMonth,
  range: DateRange,
): RangeTotals {
  const { totalsByRange } = getJobCache(job);
  const key = `${range.start}/${range.end}`;
  const entries = listMonthEntries(job, shiftsByMonth, range);
  const cached = totalsByRange.get(key);
  if (cached?.entries.every((entry, index) => entry === entries[index])) return cached.totals;
  const totals = mergeEntries(entries, range);
  totalsByRange.set(key, { entries, totals });
  return totals;
}
