import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { useJobField, useJobValue } from '@/features/jobForm/application/useJobForm';
import { useRegionField } from '@/features/jobForm/application/useRegionField';
import { describeRuleSet } from '@/features/regions/application/ruleSetText';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { CurrencyModal } from './CurrencyModal';
import { RegionModal } from './RegionModal';

/** A region's minimums are in its currency, so only a region without one offers a choice. */
export function RegionFields(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const ruleSetId = useRegionField();
  const currency = useJobField('currency');
  const options = useJobValue('options');
  const [openModal, setOpenModal] = useState<'region' | 'currency'>();
  const { name, rule } = describeRuleSet({ ruleSetId: ruleSetId.value, options }, today, locale);

  function closeModal(): void {
    setOpenModal(undefined);
  }

  function selectRegion(id: string): void {
    ruleSetId.onChange(id);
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
