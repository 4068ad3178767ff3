import type { Rate } from '@/features/jobs/domain/job.types';
import {
  getMinimum,
  listMinimumDates,
  type Minimum,
  overrideMinimum,
} from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, mapRates } from '@/features/jobs/domain/rates';
import { overrideTerms } from '@/features/jobs/domain/terms';

import type { Scenario, ScenarioContext } from './payrollError.types';

/** Pays by `usedMinimum`: first at the job's rates, then with each rate at the minimum lowered too. */
function listScenarios(
  { job, range, recalculate }: ScenarioContext,
  kind: 'oldMinimum' | 'stateMinimum',
  usedMinimum: Minimum | undefined,
): Scenario[] {
  const { minWageCents, minPaidRateCents } = getMinimum(job, range.end);
  if (!usedMinimum?.minWageCents || usedMinimum.minWageCents >= minWageCents) return [];

  const lowerRate = (rate: Rate): Rate => {
    const paidRateCents = getPaidRateCents(rate);
    if (paidRateCents === minWageCents) return { baseRateCents: usedMinimum.minWageCents };
    if (paidRateCents === minPaidRateCents) return { baseRateCents: usedMinimum.minPaidRateCents };
    return rate;
  };
  const staleJob = overrideMinimum(job, usedMinimum);
  return [staleJob, mapRates(staleJob, lowerRate)].map((paidJob) => ({
    error: { kind, minWageCents, usedMinWageCents: usedMinimum.minWageCents },
    pay: recalculate({ job: paidJob }),
  }));
}

/** Uses the minimum from before its last rise, and then the state's in place of a local one. */
export function listWrongMinimumScenarios(context: ScenarioContext): Scenario[] {
  const { job, range } = context;
  const { minWageCents } = getMinimum(job, range.end);
  const oldDate = listMinimumDates(job).findLast(
    (date) => date <= range.end && getMinimum(job, date).minWageCents !== minWageCents,
  );
  const stateJob = overrideTerms({ ...job, minimums: [] }, { variantId: undefined });
  return [
    ...listScenarios(context, 'oldMinimum', oldDate ? getMinimum(job, oldDate) : undefined),
    ...listScenarios(context, 'stateMinimum', getMinimum(stateJob, range.end)),
  ];
}
