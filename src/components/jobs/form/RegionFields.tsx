import { proposePeriodAnchor, proposeSchedule } from '@/features/jobs/domain/jobDefaults';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { useToday } from '@/core/useClockValue';
import { clearMinimumOverrides } from '@/features/jobs/application/jobFormValues';
import { describeRuleSet } from '@/features/jobs/application/ruleSetText';
import {
  useJobField,
  useJobFormContext,
  useJobValue,
  useSavedJob,
} from '@/features/jobs/application/useJobForm';
import { getRuleSet } from '@/features/pay/domain/rules/ruleSets';
import { useLocale } from '@/i18n/LocaleProvider';

import { CurrencyModal } from './CurrencyModal';
import { RegionModal } from './RegionModal';

/** A region's minimums are in its currency, so only a region without one offers a choice. */
export function RegionFields(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const { getValues, setValue } = useJobFormContext();
  const isNewJob = useSavedJob() === undefined;
  const ruleSetId = useJobField('ruleSetId');
  const currency = useJobField('currency');
  const options = useJobValue('options');
  const [openModal, setOpenModal] = useState<'region' | 'currency'>();
  const { name, rule } = describeRuleSet({ ruleSetId: ruleSetId.value, options }, today, locale);

  function closeModal(): void {
    setOpenModal(undefined);
  }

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
    closeModal();
  }

  function selectCurrency(code: string): void {
    currency.onChange(code);
    closeModal();
  }

  return (
    <>
      <SelectField
        label={t('jobs.region.label')}
        valueText={name}
        hint={ruleSetId.value === 'us' ? `${rule} ${t('jobs.region.pickState')}` : rule}
        onPress={() => setOpenModal('region')}
      />
      {getRuleSet(ruleSetId.value).currency === undefined && (
        <SelectField
          label={t('jobs.currency.label')}
          valueText={currency.value}
          onPress={() => setOpenModal('currency')}
        />
      )}
      {openModal === 'region' && (
        <RegionModal value={ruleSetId.value} onSelect={selectRegion} onClose={closeModal} />
      )}
      {openModal === 'currency' && (
        <CurrencyModal value={currency.value} onSelect={selectCurrency} onClose={closeModal} />
      )}
    </>
  );
}
