import { getTerms, overrideTerms } from '@/features/jobs/domain/terms';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { isDateInRange } from '@/utils/calendarDate';
import { MS_PER_MINUTE } from '@/utils/localTime';

import type { Scenario, ScenarioContext } from './payrollError.types';
import { getShiftTipsOwedCents, type PeriodTips } from './periodTips';

const COMMON_MEAL_BREAK_MINUTES = [30, 60, 45, 20, 15];

/**
 * Leaves out each shift in turn, with its part of `combinedTips`. Shifts whose absence gives the
 * same stub share a scenario.
 */
export function listMissingShiftScenarios(
  { shifts, range, recalculate }: ScenarioContext,
  combinedTips: PeriodTips | undefined,
): Scenario[] {
  const scenariosByPay = new Map<string, { pay: Scenario['pay']; shifts: Shift[] }>();
  for (const missingShift of shifts.filter((shift) => isDateInRange(shift.date, range))) {
    const wages = recalculate({ shifts: shifts.filter((shift) => shift !== missingShift) });
    const tipsCents = combinedTips ? getShiftTipsOwedCents(combinedTips, missingShift) : 0;
    const pay = { ...wages, grossCents: wages.grossCents - tipsCents };
    const key = `${pay.grossCents} ${pay.workedMinutes}`;
    scenariosByPay.set(key, {
      pay,
      shifts: [...(scenariosByPay.get(key)?.shifts ?? []), missingShift],
    });
  }
  return [...scenariosByPay.values()].map((scenario) => ({
    error: { kind: 'shiftMissing', shifts: scenario.shifts },
    pay: scenario.pay,
  }));
}

function hasUnpaidBreak({ time }: Shift): boolean {
  return time.kind === 'clock' && time.breaks.some(({ paid }) => !paid);
}

function shortenShift(shift: Shift, minutes: number): Shift {
  const { time } = shift;
  if (time.kind === 'unknown') return shift;
  return time.kind === 'clock'
    ? {
        ...shift,
        time: { ...time, endMs: Math.max(time.startMs, time.endMs - minutes * MS_PER_MINUTE) },
      }
    : { ...shift, time: { ...time, workedMinutes: Math.max(0, time.workedMinutes - minutes) } };
}

/**
 * Removes a meal break from each shift that has no unpaid break, and then from every shift. The
 * shifts that an automatic meal break does not apply to are shortened instead.
 */
export function listMealBreakScenarios({ job, shifts, recalculate }: ScenarioContext): Scenario[] {
  const isUntimed = (shift: Shift): boolean => shift.time.kind === 'duration';
  const shortenedShiftTests = shifts.some(hasUnpaidBreak)
    ? [isUntimed, (shift: Shift): boolean => isUntimed(shift) || hasUnpaidBreak(shift)]
    : [isUntimed];
  return COMMON_MEAL_BREAK_MINUTES.flatMap((minutes) =>
    shortenedShiftTests.map((isShortened) => ({
      error: { kind: 'mealBreakRemoved', breakMinutes: minutes },
      pay: recalculate({
        job: overrideTerms(job, { autoMealBreak: { minutes, afterMinutes: 0 } }),
        shifts: shifts.map((shift) => (isShortened(shift) ? shortenShift(shift, minutes) : shift)),
      }),
    })),
  );
}

/** Counts workdays from midnight. That is lawful, and the job's settings should then say so. */
export function listMidnightWorkdayScenarios({
  job,
  range,
  recalculate,
}: ScenarioContext): Scenario[] {
  if (getTerms(job, range.start).workdayStartMinute !== undefined) return [];
  const pay = recalculate({ job: overrideTerms(job, { workdayStartMinute: 0 }) });
  return [{ error: { kind: 'midnightWorkday' }, pay }];
}
