import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import { Columns } from '@/components/ui/Columns';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import { MAX_NOTES_LENGTH, MAX_SECTION_LENGTH } from '@/features/shifts/domain/shiftLimits';

/** The section and notes, after the optional fields that the job or the shift uses. */
export function DetailFields({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { control } = useShiftForm();
  const { defaultValues } = useFormState({ control });
  const distanceUnit = useShiftFormValue((values) => values.distanceUnit);
  const showsDeliveries = useShiftFormValue(
    ({ clockTime, deliveries }) =>
      deliveries !== '' || getTerms(job, getStartDate(clockTime)).deliveryRateCents !== undefined,
  );
  const hasServiceCharge = useShiftFormValue(({ serviceCharge }) => serviceCharge !== '');
  const showsServiceCharge =
    job.tracksServiceCharge || hasServiceCharge || defaultValues?.serviceCharge !== '';
  return (
    <>
      <Columns>
        {showsServiceCharge && (
          <FormMoneyField
            control={control}
            name="serviceCharge"
            label={t('editor.serviceCharge')}
            hint={t('editor.serviceChargeHint')}
            currency={job.currency}
          />
        )}
        {showsDeliveries && (
          <FormTextField
            control={control}
            name="deliveries"
            label={t('editor.deliveries')}
            placeholder="0"
            keyboardType="number-pad"
            selectTextOnFocus
          />
        )}
        {distanceUnit && (
          <FormTextField
            control={control}
            name="distance"
            label={t('editor.distance')}
            suffix={distanceUnit}
            placeholder="0"
            keyboardType="decimal-pad"
            selectTextOnFocus
          />
        )}
        <FormTextField
          control={control}
          name="section"
          label={t('editor.section')}
          maxLength={MAX_SECTION_LENGTH}
          returnKeyType="done"
        />
      </Columns>
      <FormTextField
        control={control}
        name="notes"
        label={t('editor.notes')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
      />
    </>
  );
}
