import { listPremiumScenarios } from './premiumScenarios';
import type { Job } from '@/features/jobs/domain/job.types';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import { getRuleSet } from '@/features/pay/domain/rules/ruleSets';
import type { Shift } from '@/features/shifts/domain/shift.types';

import {
  areMinutesEqual,
  getStubRange,
  getStubWagesCents,
  HOURS_TOLERANCE_MINUTES,
  isWithinRounding,
  listPeriodShifts,
  type StubFigures,
} from './compareStub';
import { findClosestLoggedTips } from './loggedTips';
import { listMinimumWageScenarios } from './minimumWageScenarios';
import { listOvertimeScenarios } from './overtimeScenarios';
import type { PayInputs, PayrollError, Scenario, ScenarioContext } from './payrollError.types';
import { listOldRateScenarios, listOldSettingsScenarios } from './rateScenarios';
import {
  listMealBreakScenarios,
  listMidnightWorkdayScenarios,
  listMissingShiftScenarios,
} from './timeScenarios';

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

/**
 * Tests whether a payroll that rounds its hours, its overtime rate and its total could be
 * `distanceCents` from `pay`. `isWithinRounding` alone allows 14 minutes of pay at a 2.13 cash
 * wage, so an unrelated error would often match by chance.
 */
function isPayrollRounding(distanceCents: number, pay: Scenario['pay']): boolean {
  const centsPerMinute = pay.workedMinutes > 0 ? pay.grossCents / pay.workedMinutes : 0;
  const hoursErrorCents = HOURS_TOLERANCE_MINUTES * centsPerMinute;
  const rateErrorCents = pay.overtimeMinutes / 60;
  const limitCents = Math.ceil(hoursErrorCents + rateErrorCents);
  return isWithinRounding(distanceCents) && distanceCents <= limitCents;
}

/** A stub's hours are either the total or only those outside overtime. */
function hasStubHours(
  stub: StubFigures,
  { workedMinutes, overtimeMinutes }: Scenario['pay'],
): boolean {
  return (
    areMinutesEqual(stub.workedMinutes, workedMinutes) ||
    areMinutesEqual(stub.workedMinutes, workedMinutes - overtimeMinutes)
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
    ruleSet: getRuleSet(job.ruleSetId),
  });
  const getDistanceCents = (pay: Scenario['pay']): number =>
    Math.abs(pay.grossCents - getStubWagesCents(stub));
  if (isWithinRounding(getDistanceCents(context.expected))) return undefined;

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
  ].filter(({ pay }) => isPayrollRounding(getDistanceCents(pay), pay) && hasStubHours(stub, pay));
  const overtimeMatches = matches.filter(({ pay }) =>
    areMinutesEqual(stub.overtimeMinutes, pay.overtimeMinutes),
  );
  const candidates = overtimeMatches.length > 0 ? overtimeMatches : matches;
  const minDistanceCents = Math.min(...candidates.map(({ pay }) => getDistanceCents(pay)));
  return candidates.find(({ pay }) => getDistanceCents(pay) === minDistanceCents)?.error;
}
