import type { Rate, RateChange, Role } from '@/features/jobs/domain/job.types';
import { getPaidRateCents, getRate, mapRates } from '@/features/jobs/domain/rates';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import { addDays, type CalendarDate, isDateInRange } from '@/utils/calendarDate';

import type { PayrollError, Scenario, ScenarioContext } from './payrollError.types';

function removeMinimumsFrom(ruleSet: RuleSet, date: CalendarDate): RuleSet {
  const isEarlier = ({ effectiveFrom }: Pick<RateChange, 'effectiveFrom'>): boolean =>
    effectiveFrom < date;
  return {
    ...ruleSet,
    minimums: ruleSet.minimums.filter(isEarlier),
    tippedMinimums: ruleSet.tippedMinimums?.filter(isEarlier),
  };
}

function listMissedRaiseScenarios(
  { job, ruleSet, recalculate }: ScenarioContext,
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
  const ruleSets = [ruleSet, removeMinimumsFrom(ruleSet, effectiveFrom)];
  return [roleRaises, sameDayRaises].flatMap((missedRaises) => {
    const revertRate = (rate: Rate, role: Role): Rate =>
      missedRaises.includes(rate) ? getPreviousRate(role.id) : rate;
    return ruleSets.map((staleRuleSet) => ({
      error,
      pay: recalculate({ job: mapRates(job, revertRate), ruleSet: staleRuleSet }),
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

/** Reverts the last change of settings that took effect by the end of the period. */
export function listOldSettingsScenarios({ job, range, recalculate }: ScenarioContext): Scenario[] {
  const [firstTerms, ...changes] = job.terms;
  const lastChange = changes.findLast(({ effectiveFrom }) => effectiveFrom <= range.end);
  if (!lastChange) return [];
  const { effectiveFrom } = lastChange;
  const earlierChanges = changes.filter((change) => change.effectiveFrom < effectiveFrom);
  const pay = recalculate({ job: { ...job, terms: [firstTerms, ...earlierChanges] } });
  return [{ error: { kind: 'oldSettings', effectiveFrom }, pay }];
}
