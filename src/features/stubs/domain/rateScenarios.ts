import type { Rate } from '@/features/jobs/domain/job.types';
import { getPaidRateCents, getRate, mapRates } from '@/features/jobs/domain/rates';
import type { RuleSet } from '@/features/regions/domain/ruleSet.types';
import { addDays, type CalendarDate, isDateInRange } from '@/utils/calendarDate';

import type { PayrollError, Scenario, ScenarioContext } from './payrollError.types';

function removeMinimumsFrom(ruleSet: RuleSet, date: CalendarDate): RuleSet {
  const isEarlier = ({ effectiveFrom }: Pick<Rate, 'effectiveFrom'>): boolean =>
    effectiveFrom < date;
  return {
    ...ruleSet,
    minimums: ruleSet.minimums.filter(isEarlier),
    tippedMinimums: ruleSet.tippedMinimums?.filter(isEarlier),
  };
}

function listMissedRaiseScenarios(
  { job, ruleSet, recalculate }: ScenarioContext,
  raise: Rate,
): Scenario[] {
  const { role, effectiveFrom } = raise;
  const getPreviousRate = (rate: Rate): Rate => getRate(job, rate.role, addDays(effectiveFrom, -1));
  const oldRateCents = getPaidRateCents(getPreviousRate(raise));
  const newRateCents = getPaidRateCents(raise);
  if (oldRateCents === newRateCents) return [];

  const error: PayrollError = { kind: 'oldRate', oldRateCents, newRateCents, effectiveFrom };
  const sameDayRaises = job.rates.filter((rate) => rate.effectiveFrom === effectiveFrom);
  const roleRaises = sameDayRaises.filter((rate) => rate.role === role);
  // A payroll that missed a raise may also have missed the new minimum that caused it.
  const ruleSets = [ruleSet, removeMinimumsFrom(ruleSet, effectiveFrom)];
  return [roleRaises, sameDayRaises].flatMap((missedRaises) => {
    const revertRate = (rate: Rate): Rate =>
      missedRaises.includes(rate) ? getPreviousRate(rate) : rate;
    return ruleSets.map((staleRuleSet) => ({
      error,
      pay: recalculate({ job: mapRates(job, revertRate), ruleSet: staleRuleSet }),
    }));
  });
}

/** Reverts each rate that applies in the period to the one before it. */
export function listOldRateScenarios(context: ScenarioContext): Scenario[] {
  const { job, range } = context;
  return job.rates
    .filter(
      (rate) =>
        isDateInRange(rate.effectiveFrom, range) || rate === getRate(job, rate.role, range.start),
    )
    .flatMap((rate) => listMissedRaiseScenarios(context, rate));
}

/** Reverts the last change of settings that took effect by the end of the period. */
export function listOldSettingsScenarios({ job, range, recalculate }: ScenarioContext): Scenario[] {
  const earlierSettings = job.earlierSettings?.filter(({ endDate }) => endDate < range.end);
  const oldSettings = earlierSettings?.at(-1);
  if (!oldSettings) return [];
  const pay = recalculate({ job: { ...job, ...oldSettings, earlierSettings } });
  return [{ error: { kind: 'oldSettings', effectiveFrom: addDays(oldSettings.endDate, 1) }, pay }];
}
