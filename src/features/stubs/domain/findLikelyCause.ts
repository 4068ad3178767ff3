import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import type { Shift } from '@/features/shifts/domain/shift.types';

import {
  areMinutesEqual,
  getStubRange,
  getStubWagesCents,
  isWithinRounding,
  listPeriodShifts,
  type StubFigures,
} from './compareStub';
import { findClosestLoggedTips } from './loggedTips';
import { listMinimumWageScenarios } from './minimumWageScenarios';
import { listOvertimeScenarios } from './overtimeScenarios';
import type { PayInputs, PayrollError, Scenario, ScenarioContext } from './payrollError.types';
import { listPremiumScenarios } from './premiumScenarios';
import { listOldRateScenarios, listOldSettingsScenarios } from './rateScenarios';
import {
  listMealBreakScenarios,
  listMidnightWorkdayScenarios,
  listMissingShiftScenarios,
} from './timeScenarios';

const TENTH_HOUR_MINUTES = 6;
const HUNDREDTH_HOUR_MINUTES = 0.6;
const MAX_RATE_ERROR_CENTS = 0.5;

function createContext(inputs: PayInputs): ScenarioContext {
  function recalculate(changes: Partial<PayInputs>): PayBreakdown {
    const { job, shifts, range, ruleSet } = { ...inputs, ...changes };
    return calculatePay(job, shifts, range, ruleSet);
  }
  return { ...inputs, expected: recalculate({}), recalculate };
}

function listTipsInGrossScenarios(
  { job, shifts, range, expected }: ScenarioContext,
  stub: StubFigures,
): Scenario[] {
  if (stub.includedTipsCents) return [];
  const excessCents = getStubWagesCents(stub) - expected.grossCents;
  const tips = findClosestLoggedTips(listPeriodShifts(job, shifts, range), excessCents);
  if (tips.tipsCents <= 0) return [];
  const grossCents = expected.grossCents + tips.tipsCents;
  return [{ error: { kind: 'tipsInGross', ...tips }, pay: { ...expected, grossCents } }];
}

function getDistanceCents(stub: StubFigures, pay: Scenario['pay']): number {
  return Math.abs(pay.grossCents - getStubWagesCents(stub));
}

/**
 * Returns how far a payroll's rounding may have moved the hours of `stub`. A gross alone has
 * nothing to confirm it, so it gets the least: each added minute lets more errors match by chance.
 */
function getToleranceMinutes({ workedMinutes }: StubFigures): number {
  if (workedMinutes === undefined) return HUNDREDTH_HOUR_MINUTES;
  return workedMinutes % TENTH_HOUR_MINUTES === 0 ? TENTH_HOUR_MINUTES / 2 : 1;
}

/** Allows for a payroll that rounds its hours, its overtime rate and its total. */
function hasStubGross(stub: StubFigures, pay: Scenario['pay']): boolean {
  const centsPerMinute = pay.workedMinutes > 0 ? pay.grossCents / pay.workedMinutes : 0;
  const hoursErrorCents = getToleranceMinutes(stub) * centsPerMinute;
  const rateErrorCents = (pay.overtimeMinutes / 60) * MAX_RATE_ERROR_CENTS;
  const limitCents = Math.ceil(hoursErrorCents + rateErrorCents);
  const distanceCents = getDistanceCents(stub, pay);
  return isWithinRounding(distanceCents) && distanceCents <= limitCents;
}

/** A stub's hours are either the total or only those outside overtime. */
function hasStubHours(stub: StubFigures, pay: Scenario['pay']): boolean {
  const { workedMinutes } = stub;
  if (workedMinutes === undefined) return true;
  return [pay.workedMinutes, pay.workedMinutes - pay.overtimeMinutes].some(
    (minutes) => Math.abs(workedMinutes - minutes) <= getToleranceMinutes(stub),
  );
}

/**
 * Returns the payroll error that reproduces the gross and the hours of `stub`, or undefined when
 * the stub is right or no single error does. Of several, one with the stub's overtime hours is
 * preferred, and then the one with the closest gross.
 */
export function findLikelyCause(
  job: Job,
  shifts: readonly Shift[],
  stub: StubFigures,
): PayrollError | undefined {
  const context = createContext({
    job,
    shifts,
    range: getStubRange(stub),
    ruleSet: getJobRuleSet(job, stub.periodStart),
  });
  if (isWithinRounding(getDistanceCents(stub, context.expected))) return undefined;

  const matches = [
    ...listMinimumWageScenarios(context),
    ...listOvertimeScenarios(context),
    ...listPremiumScenarios(context),
    ...listOldRateScenarios(context),
    ...listOldSettingsScenarios(context),
    ...listMissingShiftScenarios(context),
    ...listMealBreakScenarios(context),
    ...listTipsInGrossScenarios(context, stub),
    ...listMidnightWorkdayScenarios(context),
  ].filter(({ pay }) => hasStubGross(stub, pay) && hasStubHours(stub, pay));
  const overtimeMatches = matches.filter(({ pay }) =>
    areMinutesEqual(stub.overtimeMinutes, pay.overtimeMinutes),
  );
  const candidates = overtimeMatches.length > 0 ? overtimeMatches : matches;
  const minDistanceCents = Math.min(...candidates.map(({ pay }) => getDistanceCents(stub, pay)));
  return candidates.find(({ pay }) => getDistanceCents(stub, pay) === minDistanceCents)?.error;
}
