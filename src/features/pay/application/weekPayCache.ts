import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift, ShiftsByMonth } from '@/features/shifts/domain/shift.types';
import {
  type CalendarMonth,
  type DateRange,
  fromEpochDay,
  getMonthRange,
  listMonths,
  toEpochDay,
} from '@/utils/calendarDate';

import { createPayTerms, type PayTerms } from '../domain/engine/payTerms';
import { calculateWeeks, type WeekPay } from '../domain/engine/weekPay';
import { getInputRange, getWorkweekStartDay } from '../domain/engine/workweeks';
import { getRuleSet } from '../domain/rules/ruleSets';

/** The workweeks that start in one month, with the month arrays that they were calculated from. */
interface MonthEntry {
  inputs: { month: CalendarMonth; shifts: readonly Shift[] | undefined }[];
  weeks: WeekPay[];
}

interface JobCache {
  terms: PayTerms;
  entriesByMonth: Map<CalendarMonth, MonthEntry>;
}

const cachesByJob = new WeakMap<Job, JobCache>();

function getJobCache(job: Job): JobCache {
  let cache = cachesByJob.get(job);
  if (!cache) {
    cache = { terms: createPayTerms(job, getRuleSet(job.ruleSetId)), entriesByMonth: new Map() };
    cachesByJob.set(job, cache);
  }
  return cache;
}

function calculateMonthEntry(
  terms: PayTerms,
  shiftsByMonth: ShiftsByMonth,
  month: CalendarMonth,
): MonthEntry {
  const { start, end } = getMonthRange(month);
  const firstStartDay =
    getWorkweekStartDay(terms, toEpochDay(start) - 1) + terms.ruleSet.workweekDays;
  const range = { start: fromEpochDay(firstStartDay), end };
  const inputs = listMonths(getInputRange(terms, range)).map((inputMonth) => ({
    month: inputMonth,
    shifts: shiftsByMonth[inputMonth],
  }));
  const shifts = inputs.flatMap((input) => input.shifts ?? []);
  return { inputs, weeks: calculateWeeks(terms, shifts, range) };
}

function getMonthWeeks(
  cache: JobCache,
  shiftsByMonth: ShiftsByMonth,
  month: CalendarMonth,
): WeekPay[] {
  let entry = cache.entriesByMonth.get(month);
  if (!entry || entry.inputs.some((input) => input.shifts !== shiftsByMonth[input.month])) {
    entry = calculateMonthEntry(cache.terms, shiftsByMonth, month);
    cache.entriesByMonth.set(month, entry);
  }
  return entry.weeks;
}

/** Returns the whole workweeks that overlap `range`. Only those near a changed month are recalculated. */
export function getWeeks(job: Job, shiftsByMonth: ShiftsByMonth, range: DateRange): WeekPay[] {
  const cache = getJobCache(job);
  const firstDay = getWorkweekStartDay(cache.terms, toEpochDay(range.start));
  const lastDay = toEpochDay(range.end);
  return listMonths({ start: fromEpochDay(firstDay), end: range.end })
    .flatMap((month) => getMonthWeeks(cache, shiftsByMonth, month))
    .filter(({ startDay }) => startDay >= firstDay && startDay <= lastDay);
}
