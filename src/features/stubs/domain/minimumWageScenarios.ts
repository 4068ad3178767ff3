import { getMinimum, overrideMinimum } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate } from '@/features/jobs/domain/rates';
import { getTerms } from '@/features/jobs/domain/terms';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';

import type { PayrollError, Scenario, ScenarioContext } from './payrollError.types';

/** Pays every hour and every premium on the paid rate, as if no minimum existed. */
function calculatePayWithoutMinimum(
  { job, recalculate }: ScenarioContext,
  ruleSet?: RuleSet,
): PayBreakdown {
  return recalculate({
    job: overrideMinimum(job, { minWageCents: 0, minPaidRateCents: 0 }),
    ruleSet,
  });
}

/** Returns the wages of the last shift that has a tip credit, or undefined when none has. */
function findTippedWages({
  job,
  shifts,
  expected,
}: ScenarioContext): { cashWageCents: number; minWageCents: number } | undefined {
  const shiftId = expected.lines
    .findLast((line) => line.formula === 'hourly' && line.tipCreditCents > 0)
    ?.shiftIds.at(-1);
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) return undefined;
  const rate = getRate(job, shift.roleId, shift.date);
  const minimum = getMinimum(job, shift.date, shift.roleId);
  return { cashWageCents: getPaidRateCents(rate), minWageCents: minimum.minWageCents };
}

export function listMinimumWageScenarios(context: ScenarioContext): Scenario[] {
  const { job, range, expected } = context;
  const { shortfallCents } = expected;
  const withoutMinimumCents = calculatePayWithoutMinimum(context).grossCents;
  const { wageSupplementPercent = 0 } = getTerms(job, range.end);
  const topUpCents = shortfallCents * (1 + wageSupplementPercent / 100);
  const tippedWages = findTippedWages(context);
  const scenarios: Scenario[] = [];

  function addScenario(error: PayrollError, grossCents: number): void {
    scenarios.push({ error, pay: { ...expected, grossCents } });
  }

  if (tippedWages && expected.overtimeMinutes > 0) {
    addScenario({ kind: 'overtimeOnCashWage', ...tippedWages }, withoutMinimumCents + topUpCents);
    if (topUpCents > 0) {
      const error: PayrollError = { kind: 'cashWageOnly', ...tippedWages };
      const straightTimePay = calculatePayWithoutMinimum(context, {
        ...context.ruleSet,
        overtime: {},
      });
      addScenario(error, withoutMinimumCents);
      // A stub that pays straight time may or may not list the overtime hours.
      addScenario(error, straightTimePay.grossCents);
      scenarios.push({ error, pay: straightTimePay });
    }
  }
  if (topUpCents > 0) {
    const error: PayrollError = { kind: 'noMinimumTopUp', amountCents: shortfallCents };
    addScenario(error, expected.grossCents - topUpCents);
    // With no tip credit, a rate below the minimum is one error that also lowers the overtime.
    if (!tippedWages) addScenario(error, withoutMinimumCents);
  }
  return scenarios;
}
