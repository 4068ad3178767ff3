import type { Rate, RateChange, Role } from '@/features/jobs/domain/job.types';
import { getMinimum, overrideMinimum } from '@/features/jobs/domain/minimumWage';
import { getPaidRateCents, getRate, mapRates } from '@/features/jobs/domain/rates';
import { addDays, isDateInRange } from '@/utils/calendarDate';

import type { PayrollError, Scenario, ScenarioContext } from './payrollError.types';

const MAX_REVERTED_CHANGE_COUNT = 3;

function listMissedRaiseScenarios(
  { job, recalculate }: ScenarioContext,
  roleId: string,
  raise: RateChange,
): Scenario[] {
  const { effectiveFrom } = raise;
  const getPreviousRate = (id: string): Rate => getRate(job, id, addDays(effectiveFrom, -1));
  const oldRateCents = getPaidRateCents(getPreviousRate(roleId));
  const newRateCents = getPaidRateCents(raise);
  if (oldRateCents === newRateCents) return [];

  const error: PayrollError = { kind: 'oldRate', oldRateCents, newRateCents, effectiveFrom };
  const sameDayRaises: Rate[] = job.roles
    .flatMap(({ rates: [, ...changes] }) => changes)
    .filter((change) => change.effectiveFrom === effectiveFrom);
  const roleRaises: Rate[] = [raise];
  // A payroll that missed a raise may also have missed the new minimum that caused it.
  const oldMinimum = getMinimum(job, addDays(effectiveFrom, -1), roleId);
  const jobs = [job, overrideMinimum(job, oldMinimum)];
  return [roleRaises, sameDayRaises].flatMap((missedRaises) => {
    const revertRate = (rate: Rate, role: Role): Rate =>
      missedRaises.includes(rate) ? getPreviousRate(role.id) : rate;
    return jobs.map((staleJob) => ({
      error,
      pay: recalculate({ job: mapRates(staleJob, revertRate) }),
    }));
  });
}

/** Reverts each rate that applies in the period to the one before it. */
export function listOldRateScenarios(context: ScenarioContext): Scenario[] {
  const { job, range } = context;
  return job.roles.flatMap(({ id, rates: [, ...changes] }) =>
    changes
      .filter(
        (change) =>
          isDateInRange(change.effectiveFrom, range) || change === getRate(job, id, range.start),
      )
      .flatMap((change) => listMissedRaiseScenarios(context, id, change)),
  );
}

/** Reverts, one at a time, the last changes of terms that took effect by the end of the period. */
export function listOldSettingsScenarios({ job, range, recalculate }: ScenarioContext): Scenario[] {
  const [firstTerms, ...changes] = job.terms;
  const pastChanges = changes.filter(({ effectiveFrom }) => effectiveFrom <= range.end);
  return pastChanges.slice(-MAX_REVERTED_CHANGE_COUNT).map((missedChange) => {
    const otherChanges = changes.filter((change) => change !== missedChange);
    return {
      error: { kind: 'oldSettings', effectiveFrom: missedChange.effectiveFrom },
      pay: recalculate({ job: { ...job, terms: [firstTerms, ...otherChanges] } }),
    };
  });
}
