import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { memoizeByMonth } from '@/features/shifts/domain/memoizeByMonth';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { addDays, type DateRange, isDateInRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { summarizeWeeks } from '../domain/calculatePay';
import { calculateGrossParts } from '../domain/engine/gross';
import { sumLineAmounts } from '../domain/engine/lineTotals';
import { clipWeeks } from '../domain/engine/weekPay';
import { getInputRange, MAX_WORKDAY_DISTANCE_DAYS } from '../domain/engine/workweeks';
import { sumLineMinutes } from '../domain/lineMinutes';
import type { Earnings, HourlyPayLine, PayBreakdown, PayRecords } from '../domain/pay.types';
import { calculatePayInsights, type PayInsights } from '../domain/payInsights';
import { calculateQualifiedOvertime, type QualifiedOvertime } from '../domain/qualifiedOvertime';
import { getWorkedMinutes } from '../domain/workedTime';
import { getRangeTotals, getWeeks } from './weekPayCache';

// The workweeks behind these queries are cached, but each call returns a new object.

/** Returns the start days of the shifts that the pay of `range` depends on. */
export function getRequiredRange(job: Job, range: DateRange): DateRange {
  return getInputRange({ job, ruleSet: getJobRuleSet(job, range.start) }, range);
}

/** Lists the shifts of `job` that the pay of `range` depends on, oldest first. */
export function listRequiredShifts(job: Job, records: PayRecords, range: DateRange): Shift[] {
  return listJobShifts(job.id, records.shiftsByMonth, getRequiredRange(job, range));
}

export function getPayBreakdown(job: Job, records: PayRecords, range: DateRange): PayBreakdown {
  return summarizeWeeks(clipWeeks(getWeeks(job, records.shiftsByMonth, range), range));
}

/** Returns the minutes that one shift has in `line`, a line of the breakdown of `range`. */
export function getLineMinutes(
  job: Job,
  records: PayRecords,
  range: DateRange,
  line: HourlyPayLine,
  shiftId: string,
): number {
  return sumLineMinutes(
    [...clipWeeks(getWeeks(job, records.shiftsByMonth, range), range)],
    line,
    shiftId,
  );
}

/** Returns undefined outside US rules. */
export function getQualifiedOvertime(
  job: Job,
  records: PayRecords,
  range: DateRange,
): QualifiedOvertime | undefined {
  const weeks = getWeeks(job, records.shiftsByMonth, range);
  return calculateQualifiedOvertime(getJobRuleSet(job, range.start), weeks, range);
}

const listMonthTips = memoizeByMonth((shifts) => ({
  shiftCount: shifts.length,
  netTipsCents: sumBy(shifts, calculateNetTipsCents),
}));

/** Totals `jobs`, which must share a currency. A job's wages equal its `getPayBreakdown` gross. */
export function getEarnings(jobs: readonly Job[], records: PayRecords, range: DateRange): Earnings {
  const currencies = [...new Set(jobs.map((job) => job.currency))];
  if (currencies.length > 1) {
    throw new Error(`jobs must share one currency, received ${currencies.join(', ')}`);
  }
  const monthTips = listMonthTips(jobs, records.shiftsByMonth, range);
  const earnings: Earnings = {
    shiftCount: sumBy(monthTips, (month) => month.shiftCount),
    workedMinutes: 0,
    wagesCents: 0,
    netTipsCents: sumBy(monthTips, (month) => month.netTipsCents),
  };
  for (const job of jobs) {
    const { workedMinutes, grossCents } = getRangeTotals(job, records.shiftsByMonth, range);
    earnings.workedMinutes += workedMinutes;
    earnings.wagesCents += grossCents;
  }
  return earnings;
}

/**
 * Returns the earnings of one shift in `records`. An amount of the whole week, such as a
 * minimum-wage top-up, goes to the week's last shift. Each shift is rounded by itself, so a sum of
 * shifts can differ from the gross by cents: take totals from `getEarnings`.
 */
export function getShiftEarnings(job: Job, records: PayRecords, shift: Shift): Earnings {
  const workdays = {
    start: addDays(shift.date, -MAX_WORKDAY_DISTANCE_DAYS),
    end: addDays(shift.date, MAX_WORKDAY_DISTANCE_DAYS),
  };
  const entries = getWeeks(job, records.shiftsByMonth, workdays).flatMap((week) =>
    week.entries.filter((entry) => entry.shift.id === shift.id),
  );
  return {
    shiftCount: 1,
    workedMinutes: getWorkedMinutes(job, shift),
    wagesCents: calculateGrossParts(sumLineAmounts(entries)).grossCents,
    netTipsCents: calculateNetTipsCents(shift),
  };
}

/** Returns everything that the Pay tab calculates when it opens. */
export function getPeriodPay(
  job: Job,
  records: PayRecords,
  period: DateRange,
): { earnings: Earnings; breakdown: PayBreakdown; insights: PayInsights; cardTipsCents: number } {
  const shifts = listRequiredShifts(job, records, period);
  const periodShifts = shifts.filter((shift) => isDateInRange(shift.date, period));
  return {
    earnings: getEarnings([job], records, period),
    breakdown: getPayBreakdown(job, records, period),
    insights: calculatePayInsights(job, shifts, period),
    cardTipsCents: sumBy(periodShifts, (shift) => shift.cardTipsCents),
  };
}
