import { roundMoney } from '@/utils/money';

import type { ComparedTime } from './comparison.types';
import type { Paycheck } from './paycheck.types';
import type { StubInputs } from './splitStub';

/** A stub that shows tenths of an hour is off by up to 3 minutes. */
const HOURS_TOLERANCE_MINUTES = 3;
const CLOCK_TOLERANCE_MINUTES_PER_SHIFT = 2;

/** Hours that were not entered agree with any `minutes`. */
export function areMinutesEqual(stubMinutes: number | undefined, minutes: number): boolean {
  return stubMinutes === undefined || Math.abs(stubMinutes - minutes) <= HOURS_TOLERANCE_MINUTES;
}

export function compareTime(
  stubMinutes: number | undefined,
  expectedMinutes: number,
): ComparedTime | undefined {
  return stubMinutes === undefined ? undefined : { stubMinutes, expectedMinutes };
}

function isClockDifference(minutes: number, { shifts }: Paycheck): boolean {
  return Math.abs(minutes) <= shifts.length * CLOCK_TOLERANCE_MINUTES_PER_SHIFT;
}

/** Returns true when the stub's hours differ from the log by more than two clocks would. */
export function hasDifferentHours({ stub, paycheck }: StubInputs): boolean {
  return (['workedMinutes', 'overtimeMinutes'] as const).some((name) => {
    const loggedMinutes = paycheck.wages[name];
    const stubMinutes = stub[name] ?? loggedMinutes;
    return (
      !areMinutesEqual(stubMinutes, loggedMinutes) &&
      !isClockDifference(stubMinutes - loggedMinutes, paycheck)
    );
  });
}

/**
 * Returns the pay for the minutes by which the log exceeds the stub's hours, or 0 when they are
 * too many for a clock difference. In a week with overtime, those minutes are overtime.
 */
export function getClockDifferenceCents({ job, stub, paycheck }: StubInputs): number {
  const { workedMinutes, shortfallCents, lines } = paycheck.wages;
  const minutes = workedMinutes - (stub.workedMinutes ?? workedMinutes);
  if (workedMinutes === 0 || !isClockDifference(minutes, paycheck)) return 0;
  const lineRates = lines.map((line) =>
    line.formula === 'hourly' && line.minutes > 0 ? line.amountCents / line.minutes : 0,
  );
  const centsPerMinute = Math.max(0, ...lineRates) + shortfallCents / workedMinutes;
  return roundMoney(minutes * centsPerMinute, job.currency);
}
