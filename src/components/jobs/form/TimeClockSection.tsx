import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/ui/Columns';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { termsSchema } from '@/features/jobs/domain/terms.types';

import { JobMoneyField, JobNumberField } from './JobFields';
import { OptionalGroup } from './OptionalGroup';

export function TimeClockSection(): ReactElement {
  const { t } = useTranslation();
  const roundingField = useJobField('roundingMinutes');
  const roundingMode = useJobField('roundingMode');
  const intervalOptions = [...termsSchema.shape.roundingMinutes.values].map((minutes) => ({
    value: minutes,
    label: minutes === 0 ? t('jobs.rounding.none') : t('common.minutes', { minutes }),
  }));
  const modeOptions = termsSchema.shape.roundingMode.options.map((mode) => ({
    value: mode,
    label: t(`jobs.rounding.modes.${mode}`),
  }));
  return (
    <>
      <SectionLabel title={t('jobs.rounding.title')} />
      <SegmentedControl
        label={t('jobs.rounding.title')}
        options={intervalOptions}
        {...roundingField}
      />
      {roundingField.value > 0 && (
        <SegmentedControl label={t('jobs.rounding.mode')} options={modeOptions} {...roundingMode} />
      )}
      <OptionalGroup
        name="autoMealBreak.isEnabled"
        title={t('jobs.mealBreak.title')}
        detail={t('jobs.mealBreak.detail')}
      >
        <Columns>
          <JobNumberField
            name="autoMealBreak.minutes"
            label={t('jobs.mealBreak.minutes')}
            suffix="min"
          />
          <JobNumberField
            name="autoMealBreak.afterHours"
            label={t('jobs.mealBreak.after')}
            suffix="h"
          />
        </Columns>
      </OptionalGroup>
      <JobMoneyField name="mealDeduction" label={t('jobs.mealDeduction')} />
    </>
  );
}
