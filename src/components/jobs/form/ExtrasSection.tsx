import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioGroup } from '@/components/ui/RadioGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { distanceUnitSchema } from '@/features/jobs/domain/terms.types';

import { JobMoneyField, JobNumberField, JobTextField } from './JobFields';
import { OptionalGroup } from './OptionalGroup';

const COMMISSION_MODES = ['added', 'greaterOf'] as const;

export function ExtrasSection(): ReactElement {
  const { t } = useTranslation();
  const distanceUnit = useJobField('distance.unit');
  const commissionMode = useJobField('commission.mode');
  const unitOptions = distanceUnitSchema.options.map((unit) => ({
    value: unit,
    label: t(`jobs.distance.units.${unit}`),
  }));
  return (
    <>
      <OptionalGroup name="commission.isEnabled" title={t('jobs.commission.title')}>
        <JobNumberField name="commission.percent" label={t('jobs.commission.percent')} suffix="%" />
        <RadioGroup
          label={t('jobs.settings.commission')}
          options={COMMISSION_MODES.map((value) => ({
            value,
            label: t(`jobs.commission.modes.${value}`),
          }))}
          {...commissionMode}
        />
      </OptionalGroup>
      <OptionalGroup name="deliveries.isEnabled" title={t('jobs.deliveries')}>
        <JobMoneyField name="deliveries.rate" label={t('jobs.settings.deliveryRate')} />
      </OptionalGroup>
      <OptionalGroup
        name="tracksServiceCharge"
        title={t('jobs.serviceCharge.title')}
        detail={t('jobs.serviceCharge.detail')}
      />
      <OptionalGroup
        name="distance.isEnabled"
        title={t('jobs.distance.title')}
        detail={t('jobs.distance.detail')}
      >
        <SegmentedControl label={t('jobs.distance.unit')} options={unitOptions} {...distanceUnit} />
        <JobNumberField
          name="distance.rate"
          label={t(`jobs.distance.rates.${distanceUnit.value}`)}
          placeholder={t('jobs.optional')}
        />
      </OptionalGroup>
      <JobTextField
        name="employerAddress"
        label={t('jobs.address.label')}
        hint={t('jobs.address.hint')}
        placeholder={t('jobs.optional')}
        autoCapitalize="words"
        maxLength={200}
        multiline
      />
    </>
  );
}
