import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { useModalState } from '@/components/ui/useModalState';
import {
  useJobField,
  useJobFieldError,
  useJobValue,
  useSavedJob,
} from '@/features/jobForm/application/useJobForm';
import { useRegionField } from '@/features/jobForm/application/useRegionField';
import { isRegionMissing } from '@/features/regions/domain/regionAnswers';
import { getRuleSet } from '@/features/regions/domain/ruleSets';

import { CurrencyModal } from './CurrencyModal';

/** A region's minimums are in its currency, so only a region without one offers a choice. */
export function RegionFields(): ReactElement {
  const { t } = useTranslation();
  const region = useRegionField();
  const errorKey = useJobFieldError('region');
  const currency = useJobField('currency');
  const isTipped = useJobValue('tipped');
  const isNewJob = useSavedJob() === undefined;
  const currencyModal = useModalState();

  function selectCurrency(code: string): void {
    currency.onChange(code);
    currencyModal.close();
  }

  return (
    <>
      <RegionPicker
        {...region}
        isTipped={isTipped}
        isEmpty={isNewJob && isRegionMissing(region.value)}
        error={errorKey && t(errorKey)}
      />
      {getRuleSet(region.value.ruleSetId).currency === undefined && (
        <SelectField
          label={t('jobs.currency.label')}
          valueText={currency.value}
          onPress={currencyModal.open}
        />
      )}
      {currencyModal.isOpen && (
        <CurrencyModal
          value={currency.value}
          onSelect={selectCurrency}
          onClose={currencyModal.close}
        />
      )}
    </>
  );
}
