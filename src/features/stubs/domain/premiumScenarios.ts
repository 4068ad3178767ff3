import { getTerms, overrideTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';
import { sumBy } from '@/utils/collections';

import { OMISSIBLE_LINE_KINDS, type Scenario, type ScenarioContext } from './payrollError.types';

const DIFFERENTIAL_REMOVALS: Partial<Terms>[] = [
  { nightDifferential: undefined, weekendDifferential: undefined, holidayDifferential: undefined },
  { nightDifferential: undefined },
  { weekendDifferential: undefined },
  { holidayDifferential: undefined },
];

const LINE_TERMS = [
  ['deliveryPay', 'deliveryRateCents'],
  ['commission', 'commission'],
  ['commissionExcess', 'commission'],
] as const;

/** Leaves out all of the job's differentials, and then each one alone. */
function listDifferentialScenarios({ job, recalculate }: ScenarioContext): Scenario[] {
  return DIFFERENTIAL_REMOVALS.map((removal) => ({
    error: { kind: 'differentialsUnpaid' },
    pay: recalculate({ job: overrideTerms(job, removal) }),
  }));
}

/** Leaves out each statutory premium that the period earned, such as the one for Sundays. */
function listStatutoryScenarios({ ruleSet, expected, recalculate }: ScenarioContext): Scenario[] {
  const reasons = new Set(expected.lines.flatMap((line) => line.reasons));
  return [...reasons].map((reason) => {
    const premiums = ruleSet.premiums.filter((premium) => premium.reason !== reason);
    return {
      error: { kind: 'premiumUnpaid', reason },
      pay: recalculate({ ruleSet: { ...ruleSet, premiums } }),
    };
  });
}

/** Leaves out each kind of line that the period earned, with the wage supplement on it. */
function listOmittedLineScenarios({ job, range, expected }: ScenarioContext): Scenario[] {
  const { wageSupplementPercent = 0 } = getTerms(job, range.end);
  return OMISSIBLE_LINE_KINDS.flatMap((lineKind) => {
    const cents = sumBy(expected.lines, (line) => (line.kind === lineKind ? line.amountCents : 0));
    if (cents === 0) return [];
    const factor = lineKind === 'wageSupplement' ? 1 : 1 + wageSupplementPercent / 100;
    const grossCents = expected.grossCents - cents * factor;
    return { error: { kind: 'lineUnpaid', lineKind }, pay: { ...expected, grossCents } };
  });
}

/** Leaves out deliveries or a commission, together with the overtime that they add. */
function listOmittedTermScenarios({ job, expected, recalculate }: ScenarioContext): Scenario[] {
  return LINE_TERMS.filter(([lineKind]) =>
    expected.lines.some(({ kind }) => kind === lineKind),
  ).map(([lineKind, termName]) => ({
    error: { kind: 'lineUnpaid', lineKind },
    pay: recalculate({ job: overrideTerms(job, { [termName]: undefined }) }),
  }));
}

export function listPremiumScenarios(context: ScenarioContext): Scenario[] {
  return [
    ...listDifferentialScenarios(context),
    ...listStatutoryScenarios(context),
    ...listOmittedLineScenarios(context),
    ...listOmittedTermScenarios(context),
  ];
}
