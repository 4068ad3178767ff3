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

/** Returns the stub's total hours, less the logged leave when they appear to include it. */
function getStubWorkedMinutes({
  stub,
  paycheck,
}: Pick<StubInputs, 'stub' | 'paycheck'>): number | undefined {
  const { wages, leaveMinutes } = paycheck;
  if (stub.workedMinutes === undefined) return undefined;
  const includesLeave = stub.workedMinutes - wages.workedMinutes > leaveMinutes / 2;
  return stub.workedMinutes - (includesLeave ? leaveMinutes : 0);
}

export function compareWorkedTime(inputs: StubInputs): ComparedTime | undefined {
  const stubMinutes = inputs.stub.workedMinutes;
  if (stubMinutes === undefined) return undefined;
  return { stubMinutes, expectedMinutes: stubMinutes + getMissingMinutes(inputs) };
}

export function compareOvertime({ stub, paycheck }: StubInputs): ComparedTime | undefined {
  if (stub.overtimeMinutes === undefined) return undefined;
  return { stubMinutes: stub.overtimeMinutes, expectedMinutes: paycheck.wages.overtimeMinutes };
}

/** Returns the logged minutes that the stub lacks. It is negative when the stub has more. */
function getMissingMinutes(inputs: StubInputs): number {
  const { workedMinutes } = inputs.paycheck.wages;
  return workedMinutes - (getStubWorkedMinutes(inputs) ?? workedMinutes);
}

function isClockDifference(minutes: number, { shifts }: Paycheck): boolean {
  return Math.abs(minutes) <= shifts.length * CLOCK_TOLERANCE_MINUTES_PER_SHIFT;
}

/** Returns true when the stub's hours differ from the log by more than two clocks would. */
export function hasDifferentHours(inputs: StubInputs): boolean {
  const { stub, paycheck } = inputs;
  const { overtimeMinutes } = paycheck.wages;
  const missingMinutes = getMissingMinutes(inputs);
  return [
    // Other pay can be for hours off that were not logged.
    stub.otherPayCents ? Math.max(0, missingMinutes) : missingMinutes,
    overtimeMinutes - (stub.overtimeMinutes ?? overtimeMinutes),
  ].some(
    (minutes) =>
      Math.abs(minutes) > HOURS_TOLERANCE_MINUTES && !isClockDifference(minutes, paycheck),
  );
}

/**
 * Returns the pay for the minutes by which the log exceeds the stub's hours, or 0 when they are
 * too many for a clock difference. In a week with overtime, those minutes are overtime.
 */
export function getClockDifferenceCents(inputs: StubInputs): number {
  const { job, paycheck } = inputs;
  const { workedMinutes, shortfallCents, lines } = paycheck.wages;
  const minutes = getMissingMinutes(inputs);
  if (workedMinutes === 0 || !isClockDifference(minutes, paycheck)) return 0;
  const lineRates = lines.map((line) =>
    line.formula === 'hourly' && line.minutes > 0 ? line.amountCents / line.minutes : 0,
  );
  const centsPerMinute = Math.max(0, ...lineRates) + shortfallCents / workedMinutes;
  return roundMoney(minutes * centsPerMinute, job.currency);
}
