import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { distanceUnitSchema } from '@/features/jobs/domain/terms.types';

import { JobTextField } from './JobFields';
import { OptionalGroup } from './OptionalGroup';

export function ExtrasSection(): ReactElement {
  const { t } = useTranslation();
  const distanceUnit = useJobField('distance.unit');
  const unitOptions = distanceUnitSchema.options.map((unit) => ({
    value: unit,
    label: t(`jobs.distance.units.${unit}`),
  }));
  return (
    <>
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
