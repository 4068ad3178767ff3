import { findHoliday } from '@/features/jobs/domain/holidays';
import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet, getTerms } from '@/features/jobs/domain/terms';
import type { HolidayPayRule } from '@/features/regions/domain/ruleSet.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getWeekday,
  getWeekRange,
  listDates,
} from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { listOverlappingPayItems } from '../overlappingPayItems';
import type { PayLineKind } from '../pay.types';
import type { HolidayPayQuestion, PeriodContext } from './question.types';

/** The lines that are not wages here, unless a rule's `includes` names them. */
const EXCLUDED_LINE_KINDS: readonly PayLineKind[] = [
  'dailyOvertime',
  'weeklyOvertime',
  'doubleTime',
  'paidLeave',
  'wageSupplement',
  'mealDeduction',
  'deductionLimit',
];

/** The pay of a holiday: `amountCents` is the `earningsCents` of `lookbackRange` ÷ `divisor`. */
export interface AverageDay {
  lookbackRange: DateRange;
  earningsCents: number;
  divisor: number;
  amountCents: number;
}

function getPrecedingRange(date: CalendarDate, dayCount: number): DateRange {
  return { start: addDays(date, -dayCount), end: addDays(date, -1) };
}

function getLookbackRange(job: Job, rule: HolidayPayRule, date: CalendarDate): DateRange {
  const weekStart = getWeekRange(date, getTerms(job, date).workweekStartDay).start;
  return getPrecedingRange(rule.lookbackEnd === 'workweek' ? weekStart : date, rule.lookbackDays);
}

function listWorkedDates({ job, records }: PeriodContext, range: DateRange): CalendarDate[] {
  return [...new Set(listJobShifts(job.id, records.shiftsByMonth, range).map(({ date }) => date))];
}

function listPaidLeaveDates({ job, records }: PeriodContext, range: DateRange): CalendarDate[] {
  return listOverlappingPayItems(job, records.payItems, range)
    .filter(({ kind }) => kind === 'paidLeave')
    .map(({ date }) => date);
}

/** A gift shares its line with the other bonuses, but is not wages. */
function sumGiftCents({ job, records }: PeriodContext, range: DateRange): number {
  return sumBy(listOverlappingPayItems(job, records.payItems, range), (item) =>
    item.kind === 'bonus' && item.isDiscretionary ? item.amountCents : 0,
  );
}

function isRegularWeekday(
  context: PeriodContext,
  rule: HolidayPayRule,
  date: CalendarDate,
): boolean {
  if (!rule.regularWeekday) return true;
  const { minCount, weekCount } = rule.regularWeekday;
  const workedDates = listWorkedDates(context, getPrecedingRange(date, weekCount * 7));
  return workedDates.filter((day) => getWeekday(day) === getWeekday(date)).length >= minCount;
}

/** Returns undefined when `date` is not a paid holiday, or the log has too few days before it. */
export function calculateAverageDay(
  context: PeriodContext,
  date: CalendarDate,
): AverageDay | undefined {
  const { job } = context;
  const rule = getJobRuleSet(job, date).holidayPay;
  if (!rule || !findHoliday(job, date) || !isRegularWeekday(context, rule, date)) return undefined;

  const range = getLookbackRange(job, rule, date);
  const paidDayCount = new Set([
    ...listWorkedDates(context, range),
    ...(rule.includes === 'paidLeave' ? listPaidLeaveDates(context, range) : []),
  ]).size;
  if (paidDayCount < (rule.minPaidDays ?? 1)) return undefined;

  const lines = context
    .getBreakdown(range)
    .lines.filter(({ kind }) => kind === rule.includes || !EXCLUDED_LINE_KINDS.includes(kind));
  const tipsCents = rule.includes === 'netTips' ? context.getNetTipsCents(range) : 0;
  const earningsCents =
    sumBy(lines, ({ amountCents }) => amountCents) - sumGiftCents(context, range) + tipsCents;
  const divisor = rule.divisor ?? paidDayCount;
  return {
    lookbackRange: range,
    earningsCents,
    divisor,
    amountCents: Math.round(earningsCents / divisor),
  };
}

/** False when the first week of the days that `rule` reads has no shift, as in a new log. */
function isLookbackLogged(
  context: PeriodContext,
  rule: HolidayPayRule,
  date: CalendarDate,
): boolean {
  const { start } = rule.regularWeekday
    ? getPrecedingRange(date, rule.regularWeekday.weekCount * 7)
    : getLookbackRange(context.job, rule, date);
  return listWorkedDates(context, { start, end: addDays(start, 6) }).length > 0;
}

/**
 * Proposes pay for each holiday of the period that has no answer and no paid leave yet. The amount
 * is 0 when the period has shifts, but the log is too short to give one or to rule it out.
 */
export function listHolidayPayQuestions(context: PeriodContext): HolidayPayQuestion[] {
  const { job, period } = context;
  return listDates(period).flatMap((date): HolidayPayQuestion[] => {
    const rule = getJobRuleSet(job, date).holidayPay;
    if (!rule || !findHoliday(job, date) || job.answeredHolidayPayDates?.includes(date)) return [];
    if (listPaidLeaveDates(context, period).includes(date)) return [];

    const lookbackRange = getLookbackRange(job, rule, date);
    const amountCents = calculateAverageDay(context, date)?.amountCents ?? 0;
    const isLogShort = !isLookbackLogged(context, rule, date);
    const isOpen = amountCents > 0 || (isLogShort && listWorkedDates(context, period).length > 0);
    return isOpen ? [{ kind: 'holidayPay', date, lookbackRange, isLogShort, amountCents }] : [];
  });
}
