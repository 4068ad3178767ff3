import type { MinimumStatus } from '@/features/regions/domain/ruleSet.types';
import { fromEpochDay } from '@/utils/calendarDate';
import { roundCents } from '@/utils/money';

import type { WeekSubtotal } from '../pay.types';
import type { WeekPay } from './weekPay';

/** The totals of one week, with `grossCents` and `shortfallCents` not yet rounded. */
export interface ExactWeekTotals extends WeekSubtotal {
  tier2OvertimeMinutes: number;
  minimumStatus: MinimumStatus;
}

const STATUS_CERTAINTY: Record<MinimumStatus, number> = {
  unknown: 0,
  federalFallback: 1,
  known: 2,
};

export function getLessCertainStatus(first: MinimumStatus, second: MinimumStatus): MinimumStatus {
  return STATUS_CERTAINTY[first] < STATUS_CERTAINTY[second] ? first : second;
}

export function calculateWeekTotals(week: WeekPay): ExactWeekTotals {
  const totals: ExactWeekTotals = {
    range: { start: fromEpochDay(week.startDay), end: fromEpochDay(week.endDay) },
    workedMinutes: 0,
    overtimeMinutes: 0,
    tier2OvertimeMinutes: 0,
    shortfallCents: 0,
    grossCents: 0,
    minimumStatus: 'known',
  };
  week.segments.forEach(({ minutes, mark, wage }) => {
    totals.workedMinutes += minutes;
    if (mark.tier > 0) totals.overtimeMinutes += minutes;
    if (mark.tier === 2) totals.tier2OvertimeMinutes += minutes;
    if (wage.minimumStatus !== totals.minimumStatus) {
      totals.minimumStatus = getLessCertainStatus(totals.minimumStatus, wage.minimumStatus);
    }
  });

  week.entries.forEach(({ kind, exactCents, supplementPercent }) => {
    totals.grossCents += exactCents + (exactCents * supplementPercent) / 100;
    if (kind === 'minimumTopUp') totals.shortfallCents += exactCents;
  });
  return totals;
}

/**
 * Divides `grossCents` among `weeks`. Each gets the step in the rounded running total, and the last
 * also takes the cents by which the rounded lines differ from the exact total.
 */
export function listWeekSubtotals(
  weeks: readonly ExactWeekTotals[],
  grossCents: number,
): WeekSubtotal[] {
  let runningGrossCents = 0;
  let runningShortfallCents = 0;
  return weeks.map((week, index) => {
    const earlierGrossCents = roundCents(runningGrossCents);
    const earlierShortfallCents = roundCents(runningShortfallCents);
    const isLast = index === weeks.length - 1;
    runningGrossCents = isLast ? grossCents : runningGrossCents + week.grossCents;
    runningShortfallCents += week.shortfallCents;
    return {
      range: week.range,
      workedMinutes: week.workedMinutes,
      overtimeMinutes: week.overtimeMinutes,
      shortfallCents: roundCents(runningShortfallCents) - earlierShortfallCents,
      grossCents: roundCents(runningGrossCents) - earlierGrossCents,
    };
  });
}
