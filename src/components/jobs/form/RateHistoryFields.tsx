import { Fragment, type ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { Button } from '@/components/ui/Button';
import type { RatePath } from '@/features/jobForm/application/jobForm.types';
import { createEarlierRateValues } from '@/features/jobForm/application/jobFormValues';
import { useJobFormContext } from '@/features/jobForm/application/useJobForm';
import { findRateInForce } from '@/features/jobs/domain/rates';
import { useToday } from '@/services/useClockValue';

import { GroupHeader } from './GroupHeader';
import { JobMoneyField } from './JobFields';
import { MinimumFields } from './MinimumFields';

function RateDateField({ ratePath, title }: { ratePath: RatePath; title: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useJobFormContext();
  const { field, fieldState } = useController({ control, name: `${ratePath}.effectiveFrom` });
  return (
    <DateField
      label={t('jobs.history.from')}
      accessibilityLabel={`${title}, ${t('jobs.history.from')}`}
      error={fieldState.error && t('jobs.errors.duplicateRateDate')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** The dates of a role's rates, and the amounts of those not in force today. */
export function RateHistoryFields({ roleIndex }: { roleIndex: number }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues, setValue } = useJobFormContext();
  const rolePath = `roles.${roleIndex}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${rolePath}.otherRates` });

  function removeCurrentRate(): void {
    const { otherRates } = getValues(rolePath);
    const replacement = findRateInForce(otherRates, today);
    if (!replacement) return;
    setValue(`${rolePath}.currentRate`, replacement, { shouldDirty: true });
    remove(otherRates.indexOf(replacement));
  }

  function addEarlierRate(): void {
    const focusName = `${rolePath}.otherRates.${fields.length}.baseRateCents`;
    append(createEarlierRateValues(getValues(rolePath)), { focusName });
  }

  function renderHeader(title: string, onRemove: () => void): ReactElement {
    const removeAction = { label: t('jobs.remove', { name: title }), onPress: onRemove };
    return <GroupHeader variant="detailStrong" title={title} removeAction={removeAction} />;
  }

  return (
    <>
      {fields.length > 0 && (
        <>
          {renderHeader(t('jobs.history.current'), removeCurrentRate)}
          <RateDateField ratePath={`${rolePath}.currentRate`} title={t('jobs.history.current')} />
        </>
      )}
      {fields.map(({ id, effectiveFrom }, index) => {
        const ratePath = `${rolePath}.otherRates.${index}` as const;
        const title = t(effectiveFrom > today ? 'jobs.history.upcoming' : 'jobs.history.earlier');
        return (
          <Fragment key={id}>
            {renderHeader(title, () => remove(index))}
            <RateDateField ratePath={ratePath} title={title} />
            <JobMoneyField
              name={`${ratePath}.baseRateCents`}
              label={t('jobs.rate.hourly')}
              accessibilityLabel={title}
            />
            <MinimumFields ratePath={ratePath} />
          </Fragment>
        );
      })}
      <Button variant="text" icon="add" label={t('jobs.history.add')} onPress={addEarlierRate} />
    </>
  );
}
