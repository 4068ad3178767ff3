import type { ParseKeys } from 'i18next';
import { type ReactElement, useEffect, useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday } from '@/features/jobs/domain/payday';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import type { PayItemFormState } from '@/features/payItems/application/payItemForm';
import { proposeLeaveCents } from '@/features/payItems/domain/proposals';
import { useFormatter } from '@/i18n/LocaleProvider';
import { parseHoursInput } from '@/utils/hoursInput';

interface PayItemFieldsProps {
  form: PayItemFormState;
  job: Job;
}

interface ItemDateFieldProps {
  form: PayItemFormState;
  name: 'date' | 'start' | 'end';
  label: string;
}

function ItemDateField({ form, name, label }: ItemDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: 'start' },
  });
  const errorKey = fieldState.error?.message as ParseKeys | undefined;
  return (
    <DateField
      label={label}
      value={field.value}
      error={errorKey && t(errorKey)}
      onChange={field.onChange}
    />
  );
}

function AmountField({ form, job, hint }: PayItemFieldsProps & { hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormMoneyField
      control={form.control}
      name="amount"
      currency={job.currency}
      label={t('payItems.amount')}
      hint={hint}
    />
  );
}

export function PaidLeaveFields({ form, job }: PayItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyInput, formatHourlyRate } = useFormatter();
  const { control, getValues, setValue } = form;
  const [hours, date] = useWatch({ control, name: ['hours', 'date'] });
  const minutes = parseHoursInput(hours.trim());
  const proposedAmount = formatMoneyInput(
    minutes ? proposeLeaveCents(job, date, minutes) : undefined,
  );
  const previousProposalRef = useRef(proposedAmount);

  // The amount follows the proposal until the user types another.
  useEffect(() => {
    if (['', previousProposalRef.current].includes(getValues('amount'))) {
      setValue('amount', proposedAmount, { shouldValidate: proposedAmount !== '' });
    }
    previousProposalRef.current = proposedAmount;
  }, [proposedAmount, getValues, setValue]);

  const rate = formatHourlyRate(proposeLeaveCents(job, date, 60), job.currency);
  return (
    <>
      <Columns>
        <ItemDateField form={form} name="date" label={t('payItems.date')} />
        <FormTextField
          control={control}
          name="hours"
          label={t('payItems.hours')}
          keyboardType="numbers-and-punctuation"
        />
      </Columns>
      <AmountField form={form} job={job} hint={t('payItems.leaveHint', { rate })} />
    </>
  );
}

export function BonusFields({ form, job }: PayItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isDiscretionary' });
  return (
    <>
      <Columns>
        <ItemDateField form={form} name="date" label={t('payItems.date')} />
        <AmountField form={form} job={job} />
      </Columns>
      <SwitchRow
        title={t('payItems.isGift')}
        detail={t('payItems.giftHint')}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

export function TipPayoutFields({ form, job }: PayItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'isOnPaycheck' });
  const end = useWatch({ control: form.control, name: 'end' });
  const payday = useFormatter().formatDate(getPayday(job, getPayPeriod(job, end)), 'monthDay');
  return (
    <>
      <Columns>
        <ItemDateField form={form} name="start" label={t('payItems.firstDay')} />
        <ItemDateField form={form} name="end" label={t('payItems.lastDay')} />
      </Columns>
      <AmountField form={form} job={job} hint={t('payItems.payoutHint')} />
      <SectionLabel title={t('payItems.payment')} />
      <RadioGroup
        label={t('payItems.payment')}
        options={[
          {
            value: true,
            label: t('payItems.onPaycheck'),
            detail: t('payItems.payday', { date: payday }),
          },
          { value: false, label: t('payItems.offPaycheck') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.invalid && <Notice tone="negative" message={t('payItems.errors.unanswered')} />}
    </>
  );
}
