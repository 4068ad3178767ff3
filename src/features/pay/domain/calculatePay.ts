import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { DateRange } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';

import { listPayLines } from './engine/payLines';
import { createPayTerms } from './engine/payTerms';
import { calculateWeeks, clipWeeks, type WeekPay } from './engine/weekPay';
import { listWeekSubtotals } from './engine/weekSubtotals';
import type { MinimumStatus, PayBreakdown } from './pay.types';
import type { RuleSet } from './rules/ruleSet.types';
import { getRuleSet } from './rules/ruleSets';

function summarizeSegments(
  weeks: readonly WeekPay[],
): Pick<PayBreakdown, 'tier2OvertimeMinutes' | 'minimumStatus'> {
  let tier2OvertimeMinutes = 0;
  let minimumStatus: MinimumStatus = 'known';
  for (const week of weeks) {
    week.segments.forEach(({ mark, minutes, wage }) => {
      if (mark.tier === 2) tier2OvertimeMinutes += minutes;
      if (wage.minimumStatus !== 'known' && minimumStatus !== 'unknown') {
        minimumStatus = wage.minimumStatus;
      }
    });
  }
  return { tier2OvertimeMinutes, minimumStatus };
}

/** Rounds and totals `weeks`, which are already clipped to a range. */
export function summarizeWeeks(job: Job, weeks: readonly WeekPay[]): PayBreakdown {
  const lines = listPayLines(job, weeks);
  const grossCents = sumBy(lines, (line) => line.amountCents);
  const subtotals = listWeekSubtotals(job, weeks, grossCents);
  const overtimeMinutes = sumBy(subtotals, (week) => week.overtimeMinutes);
  const { tier2OvertimeMinutes, minimumStatus } = summarizeSegments(weeks);
  return {
    lines,
    weeks: subtotals,
    grossCents,
    shortfallCents: sumBy(subtotals, (week) => week.shortfallCents),
    workedMinutes: sumBy(subtotals, (week) => week.workedMinutes),
    overtimeMinutes,
    tier1OvertimeMinutes: overtimeMinutes - tier2OvertimeMinutes,
    tier2OvertimeMinutes,
    minimumStatus,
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
  ruleSet: RuleSet = getRuleSet(job.ruleSetId),
): PayBreakdown {
  const weeks = calculateWeeks(createPayTerms(job, ruleSet), shifts, range);
  return summarizeWeeks(job, clipWeeks(weeks, range));
}
