import type { Job } from '@/features/jobs/domain/job.types';
import { fromEpochDay } from '@/utils/calendarDate';
import { roundCents } from '@/utils/money';

import type { WeekSubtotal } from '../pay.types';
import { calculateSupplementCents } from './gross';
import { isOvertime, sumMinutes } from './segments';
import type { WeekPay } from './weekPay';

function calculateExactTotals(
  job: Job,
  week: WeekPay,
): { grossCents: number; shortfallCents: number } {
  let wagesCents = 0;
  let deductionsCents = 0;
  let shortfallCents = 0;
  week.entries.forEach(({ kind, exactCents }) => {
    if (kind === 'mealDeduction') deductionsCents -= exactCents;
    else wagesCents += exactCents;
    if (kind === 'minimumTopUp') shortfallCents += exactCents;
  });
  const grossCents = wagesCents + calculateSupplementCents(job, wagesCents) - deductionsCents;
  return { grossCents, shortfallCents };
}

/**
 * Divides `grossCents` among `weeks`. Each gets the step in the rounded running total, and the last
 * also takes the cents by which the rounded lines differ from the exact total.
 */
export function listWeekSubtotals(
  job: Job,
  weeks: readonly WeekPay[],
  grossCents: number,
): WeekSubtotal[] {
  let runningGrossCents = 0;
  let runningShortfallCents = 0;
  return weeks.map((week, index) => {
    const exact = calculateExactTotals(job, week);
    const earlierGrossCents = roundCents(runningGrossCents);
    const earlierShortfallCents = roundCents(runningShortfallCents);
    const isLast = index === weeks.length - 1;
    runningGrossCents = isLast ? grossCents : runningGrossCents + exact.grossCents;
    runningShortfallCents += exact.shortfallCents;
    return {
      range: { start: fromEpochDay(week.startDay), end: fromEpochDay(week.endDay) },
      workedMinutes: sumMinutes(week.segments),
      overtimeMinutes: sumMinutes(week.segments.filter(isOvertime)),
      shortfallCents: roundCents(runningShortfallCents) - earlierShortfallCents,
      grossCents: roundCents(runningGrossCents) - earlierGrossCents,
    };
  });
}
