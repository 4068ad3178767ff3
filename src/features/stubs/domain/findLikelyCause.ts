import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { calculatePay } from '@/features/pay/domain/calculatePay';
import type { PayBreakdown, PayInputs } from '@/features/pay/domain/pay.types';
import { getCurrencyUnitCents } from '@/utils/money';

import { listMinimumWageScenarios } from './minimumWageScenarios';
import { listOvertimeScenarios } from './overtimeScenarios';
import type { PayrollError, Scenario, ScenarioContext } from './payrollError.types';
import type { PeriodTips } from './periodTips';
import { listPremiumScenarios } from './premiumScenarios';
import { listOldRateScenarios, listOldSettingsScenarios } from './rateScenarios';
import { areMinutesEqual } from './stubHours';
import {
  listMealBreakScenarios,
  listMidnightWorkdayScenarios,
  listMissingShiftScenarios,
} from './timeScenarios';
import { isWithinRounding } from './tolerance';
import { listWrongMinimumScenarios } from './wrongMinimumScenarios';

const TENTH_HOUR_MINUTES = 6;
const HUNDREDTH_HOUR_MINUTES = 0.6;
const MAX_RATE_ERROR_CENTS = 0.5;

/** What a stub says about wages. */
interface StubWages {
  /** Comparable with the gross from `calculatePay`. */
  wagesCents: number;
  workedMinutes: number | undefined;
  overtimeMinutes: number | undefined;
  /** Present when `wagesCents` is the stub's total less these expected tips. */
  combinedTips: PeriodTips | undefined;
}

function createContext(inputs: PayInputs): ScenarioContext {
  const recalculate = (changes: Partial<PayInputs>): PayBreakdown =>
    calculatePay({ ...inputs, ...changes });
  const ruleSet = getJobRuleSet(inputs.job, inputs.range.start);
  return { ...inputs, ruleSet, expected: recalculate({}), recalculate };
}

function getDistanceCents(stub: StubWages, pay: Scenario['pay']): number {
  return Math.abs(pay.grossCents - stub.wagesCents);
}

/**
 * Returns how far a payroll's rounding may have moved the hours of `stub`. A gross alone has
 * nothing to confirm it, so it gets the least: each added minute lets more errors match by chance.
 */
function getToleranceMinutes({ workedMinutes }: StubWages): number {
  if (workedMinutes === undefined) return HUNDREDTH_HOUR_MINUTES;
  return workedMinutes % TENTH_HOUR_MINUTES === 0 ? TENTH_HOUR_MINUTES / 2 : 1;
}

/** Allows for a payroll that rounds its hours, its overtime rate and its total. */
function hasStubGross(stub: StubWages, pay: Scenario['pay'], currency: string): boolean {
  const centsPerMinute = pay.workedMinutes > 0 ? pay.grossCents / pay.workedMinutes : 0;
  const hoursErrorCents = getToleranceMinutes(stub) * centsPerMinute;
  const rateErrorCents = (pay.overtimeMinutes / 60) * MAX_RATE_ERROR_CENTS;
  const limitCents = Math.max(
    Math.ceil(hoursErrorCents + rateErrorCents),
    getCurrencyUnitCents(currency),
  );
  const distanceCents = getDistanceCents(stub, pay);
  return isWithinRounding(distanceCents, currency) && distanceCents <= limitCents;
}

/** A stub's hours are either the total or only those outside overtime. */
function hasStubHours(stub: StubWages, pay: Scenario['pay']): boolean {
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
export function findLikelyCause(inputs: PayInputs, stub: StubWages): PayrollError | undefined {
  const { currency } = inputs.job;
  const context = createContext(inputs);
  if (isWithinRounding(getDistanceCents(stub, context.expected), currency)) return undefined;

  const matches = [
    ...listOldRateScenarios(context),
    ...listWrongMinimumScenarios(context),
    ...listMinimumWageScenarios(context),
    // The first of two equal amounts wins. A break premium equals that of 2 overtime hours.
    ...listPremiumScenarios(context),
    ...listOvertimeScenarios(context),
    ...listOldSettingsScenarios(context),
    ...listMissingShiftScenarios(context, stub.combinedTips),
    ...listMealBreakScenarios(context),
    ...listMidnightWorkdayScenarios(context),
  ].filter(({ pay }) => hasStubGross(stub, pay, currency) && hasStubHours(stub, pay));
  const overtimeMatches = matches.filter(({ pay }) =>
    areMinutesEqual(stub.overtimeMinutes, pay.overtimeMinutes),
  );
  const candidates = overtimeMatches.length > 0 ? overtimeMatches : matches;
  const minDistanceCents = Math.min(...candidates.map(({ pay }) => getDistanceCents(stub, pay)));
  return candidates.find(({ pay }) => getDistanceCents(stub, pay) === minDistanceCents)?.error;
}
