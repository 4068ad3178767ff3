import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { DateRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { addEntries, type LineTotalsByRate, listLineTotals } from './engine/lineTotals';
import { listPayLines } from './engine/payLines';
import { createPayTerms } from './engine/payTerms';
import { calculateWeeks, clipWeeks, type WeekPay } from './engine/weekPay';
import {
  calculateWeekTotals,
  type ExactWeekTotals,
  getLessCertainStatus,
  listWeekSubtotals,
} from './engine/weekSubtotals';
import type { PayBreakdown } from './pay.types';

/** Rounds and totals `weeks`, which are already clipped to a range. */
export function summarizeWeeks(weeks: Iterable<WeekPay>): PayBreakdown {
  const totalsByRate: LineTotalsByRate = new Map();
  const weekTotals: ExactWeekTotals[] = [];
  for (const week of weeks) {
    addEntries(totalsByRate, week.entries);
    weekTotals.push(calculateWeekTotals(week));
  }

  const lines = listPayLines(listLineTotals(totalsByRate));
  const grossCents = sumBy(lines, (line) => line.amountCents);
  const topUpLines = lines.filter((line) => line.kind === 'minimumTopUp');
  const overtimeMinutes = sumBy(weekTotals, (week) => week.overtimeMinutes);
  const tier2OvertimeMinutes = sumBy(weekTotals, (week) => week.tier2OvertimeMinutes);
  return {
    lines,
    weeks: listWeekSubtotals(weekTotals, grossCents),
    grossCents,
    shortfallCents: sumBy(topUpLines, (line) => line.amountCents),
    workedMinutes: sumBy(weekTotals, (week) => week.workedMinutes),
    overtimeMinutes,
    tier1OvertimeMinutes: overtimeMinutes - tier2OvertimeMinutes,
    tier2OvertimeMinutes,
    minimumStatus: weekTotals
      .map((week) => week.minimumStatus)
      .reduce(getLessCertainStatus, 'known'),
  };
}

/**
 * Calculates the expected pay of `job` for the workdays in `range`. `shifts` may be in any order
 * and must cover `getRequiredRange(job, range)`, because each workweek is calculated whole.
 */
export function calculatePay(
  job: Job,
  shifts: readonly Shift[],
  range: DateRange,
  ruleSet: RuleSet = getJobRuleSet(job, range.start),
): PayBreakdown {
  const weeks = calculateWeeks(createPayTerms(job, ruleSet), shifts, range);
  return summarizeWeeks(clipWeeks(weeks, range));
}
