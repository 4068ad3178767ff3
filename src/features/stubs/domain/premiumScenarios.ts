import { overrideTerms } from '@/features/jobs/domain/terms';
import type { Terms } from '@/features/jobs/domain/terms.types';

import type { Scenario, ScenarioContext } from './payrollError.types';

const DIFFERENTIAL_REMOVALS: Partial<Terms>[] = [
  { nightDifferential: undefined, weekendDifferential: undefined, holidayDifferential: undefined },
  { nightDifferential: undefined },
  { weekendDifferential: undefined },
  { holidayDifferential: undefined },
];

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

function listSplitShiftScenarios({ ruleSet, recalculate }: ScenarioContext): Scenario[] {
  if (!ruleSet.hasSplitShiftPremium) return [];
  const pay = recalculate({ ruleSet: { ...ruleSet, hasSplitShiftPremium: false } });
  return [{ error: { kind: 'splitShiftUnpaid' }, pay }];
}

export function listPremiumScenarios(context: ScenarioContext): Scenario[] {
  return [
    ...listDifferentialScenarios(context),
    ...listStatutoryScenarios(context),
    ...listSplitShiftScenarios(context),
  ];
}
