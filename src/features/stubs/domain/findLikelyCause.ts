import type { Job } from '@/features/jobs/domain/job.types';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import { getRuleSet } from '@/features/pay/domain/rules/ruleSets';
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
import { listDifferentialScenarios, listOldRateScenarios } from './rateScenarios';
import { listMealBreakScenarios, listMissingShiftScenarios } from './timeScenarios';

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
  const excessCents = stub.grossCents - expected.grossCents;
  const tips = findClosestLoggedTips(listPeriodShifts(job, shifts, range), excessCents);
  if (tips.tipsCents <= 0) return [];
  const grossCents = expected.grossCents + tips.tipsCents;
  return [{ error: { kind: 'tipsInGross', ...tips }, pay: { ...expected, grossCents } }];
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
    ...listDifferentialScenarios(context),
    ...listOldRateScenarios(context),
    ...listMissingShiftScenarios(context),
    ...listMealBreakScenarios(context),
    ...listTipsInGrossScenarios(context, stub),
  ].filter(({ pay }) => isWithinRounding(getDistanceCents(pay)) && hasStubHours(stub, pay));
  const overtimeMatches = matches.filter(({ pay }) =>
    areMinutesEqual(stub.overtimeMinutes, pay.overtimeMinutes),
  );
  const candidates = overtimeMatches.length > 0 ? overtimeMatches : matches;
  const minDistanceCents = Math.min(...candidates.map(({ pay }) => getDistanceCents(pay)));
  return candidates.find(({ pay }) => getDistanceCents(pay) === minDistanceCents)?.error;
}
