import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useToday } from '@/services/useClockValue';

import { proposePeriodAnchor, proposeSchedule } from '../domain/jobDefaults';
import { clearMinimumOverrides } from './jobFormValues';
import { type ControlBinding, useJobField, useJobFormContext, useSavedJob } from './useJobForm';

/**
 * Binds the form's region. A change applies the region's currency and clears the minimum overrides.
 * A new job also takes the pay schedule of another country.
 */
export function useRegionField(): ControlBinding<string> {
  const today = useToday();
  const { getValues, setValue } = useJobFormContext();
  const isNewJob = useSavedJob() === undefined;
  const ruleSetId = useJobField('ruleSetId');
  const currency = useJobField('currency');

  function resetSchedule(id: string): void {
    setValue('payPeriod', proposeSchedule(id, today).payPeriod);
    setValue('weekAnchor', proposePeriodAnchor('weekly', getRuleSet(id).workweekStartDay, today));
    setValue('paydayOffsetDays', null);
  }

  function selectRegion(id: string): void {
    const isOtherCountry = getRuleSet(id).countryCode !== getRuleSet(ruleSetId.value).countryCode;
    if (isNewJob && isOtherCountry) resetSchedule(id);
    if (id !== ruleSetId.value)
      setValue('roles', getValues('roles').map(clearMinimumOverrides), { shouldDirty: true });
    ruleSetId.onChange(id);
    currency.onChange(getRuleSet(id).currency ?? currency.value);
  }

  return { value: ruleSetId.value, onChange: selectRegion };
}
