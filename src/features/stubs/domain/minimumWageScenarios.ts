import { calculateSupplementCents } from '@/features/pay/domain/engine/gross';
import type { PayBreakdown, PayLineKind } from '@/features/pay/domain/pay.types';
import { getPaidRateCents, getRate, mapRates } from '@/features/pay/domain/rates';
import { getMinimum } from '@/features/pay/domain/rules/minimumWage';
import { sumBy } from '@/utils/collections';

import type { PayrollError, Scenario, ScenarioContext } from './payrollError.types';

/** Returns what the lines of `kind` add to the expected gross, their wage supplement included. */
function getContributionCents({ job, expected }: ScenarioContext, kind: PayLineKind): number {
  const lines = expected.lines.filter((line) => line.kind === kind);
  const amountCents = sumBy(lines, (line) => line.amountCents);
  return amountCents + calculateSupplementCents(job, amountCents);
}

/** Pays every hour and every premium on the paid rate, as if no minimum existed. */
function calculatePayWithoutMinimum({ job, ruleSet, recalculate }: ScenarioContext): PayBreakdown {
  return recalculate({
    job: mapRates(job, (rate) => ({ ...rate, minWageCents: undefined })),
    ruleSet: { ...ruleSet, minimums: [], tippedMinimums: [], federalMinimums: [] },
  });
}

/** Describes the last shift that has a tip credit. Returns undefined when there is none. */
function describeCashWageError({
  job,
  ruleSet,
  shifts,
  expected,
}: ScenarioContext): PayrollError | undefined {
  const shiftId = expected.lines.findLast((line) => line.kind === 'tipCredit')?.shiftIds.at(-1);
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) return undefined;
  const rate = getRate(job, shift.role, shift.date);
  const minimum = getMinimum(ruleSet, job, shift.date, rate);
  return (
    minimum && {
      kind: 'overtimeOnCashWage',
      cashWageCents: getPaidRateCents(rate),
      minWageCents: minimum.minWageCents,
    }
  );
}

export function listMinimumWageScenarios(context: ScenarioContext): Scenario[] {
  const { expected } = context;
  const payWithoutMinimum = calculatePayWithoutMinimum(context);
  const topUpCents = getContributionCents(context, 'minimumTopUp');
  const cashWageError = describeCashWageError(context);
  const scenarios: Scenario[] = [];
  if (cashWageError && expected.overtimeMinutes > 0) {
    const grossCents = payWithoutMinimum.grossCents + topUpCents;
    scenarios.push({ error: cashWageError, pay: { ...expected, grossCents } });
  }
  if (expected.shortfallCents > 0) {
    const error: PayrollError = { kind: 'noMinimumTopUp', shortfallCents: expected.shortfallCents };
    scenarios.push({ error, pay: { ...expected, grossCents: expected.grossCents - topUpCents } });
    // With no tip credit, a rate below the minimum is one error that also lowers the overtime.
    if (!cashWageError) scenarios.push({ error, pay: payWithoutMinimum });
  }
  return scenarios;
}
