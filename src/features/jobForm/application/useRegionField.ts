import type { RegionAnswers } from '@/features/regions/domain/regionAnswers';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useToday } from '@/services/useClockValue';

import { proposePeriodAnchor, proposeSchedule } from '../domain/jobDefaults';
import { EMPTY_MINIMUM } from './jobFormValues';
import { type ControlBinding, useJobField, useJobFormContext } from './useJobForm';

/** Binds the form's region. A change applies its currency and, until the user sets one, its pay period. */
export function useRegionField(): ControlBinding<RegionAnswers> {
  const today = useToday();
  const { getValues, setValue } = useJobFormContext();
  const region = useJobField('region');
  const currency = useJobField('currency');

  function handleChange(answers: RegionAnswers): void {
    const { ruleSetId } = answers;
    const ruleSet = getRuleSet(ruleSetId);
    if (!getValues('hasOwnSchedule')) {
      setValue('payPeriod', proposeSchedule(ruleSetId, today).kind);
      setValue('weekAnchor', proposePeriodAnchor('weekly', ruleSet.workweekStartDay, today));
    }
    getValues('roles').forEach(({ minimum, otherMinimums }, index) => {
      const minimums = { ...otherMinimums, [region.value.ruleSetId]: minimum };
      setValue(`roles.${index}.otherMinimums`, minimums);
      setValue(`roles.${index}.minimum`, minimums[ruleSetId] ?? EMPTY_MINIMUM);
    });
    region.onChange(answers);
    currency.onChange(ruleSet.currency ?? currency.value);
  }

  return { value: region.value, onChange: handleChange };
}
