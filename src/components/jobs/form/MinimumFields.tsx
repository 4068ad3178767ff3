import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';
import {
  useHasTipCredit,
  useJobField,
  useJobValue,
} from '@/features/jobForm/application/useJobForm';
import { typedMinimumSchema } from '@/features/jobs/domain/job.types';
import { findLegalMinimum } from '@/features/regions/domain/legalMinimum';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { JobMoneyField } from './JobFields';

/** A role's own minimum and cash wage. A field that has a value affects pay, so it always shows. */
export function MinimumFields({ roleIndex }: { roleIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatter();
  const region = useJobValue('region');
  const legalMinimum = findLegalMinimum({ ...region, tipped: useJobValue('tipped') }, useToday());
  const path = `roles.${roleIndex}.minimum` as const;
  const minimum = useJobValue(path);
  const kind = useJobField(`${path}.kind`);
  const cashWage = useJobValue(`roles.${roleIndex}.cashWage`);
  // The fields stay while the user clears one to type another amount.
  const [hadCashAmount] = useState(cashWage !== '' || minimum.minCashWage !== '');
  const showsCashFields = useHasTipCredit() || hadCashAmount || cashWage !== '';

  return (
    <>
      <JobMoneyField
        name={`${path}.minWage`}
        label={t('jobs.minimums.minWage.label')}
        hint={t('jobs.minimums.minWage.hint')}
        placeholder={formatMoneyInput(legalMinimum?.minWageCents)}
      />
      {minimum.minWage !== '' && (
        <RadioGroup
          label={t('jobs.minimums.kind')}
          options={typedMinimumSchema.shape.kind.options.map((value) => ({
            value,
            label: t(`jobs.minimums.kinds.${value}.title`),
            detail: t(`jobs.minimums.kinds.${value}.detail`),
          }))}
          {...kind}
        />
      )}
      {showsCashFields && (
        <>
          <JobMoneyField
            name={`${path}.minCashWage`}
            label={t('jobs.minimums.minCashWage.label')}
            hint={t('jobs.minimums.minCashWage.hint')}
            placeholder={formatMoneyInput(legalMinimum?.minCashWageCents)}
          />
          <JobMoneyField
            name={`roles.${roleIndex}.cashWage`}
            label={t('jobs.minimums.cashWage.label')}
            hint={t('jobs.minimums.cashWage.hint')}
          />
        </>
      )}
    </>
  );
}
