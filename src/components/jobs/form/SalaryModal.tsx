import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { zodResolver } from '@/core/zodResolver';
import {
  salaryFormSchema,
  type SalaryUnit,
  salaryUnitSchema,
} from '@/features/jobForm/application/salaryForm';
import { useJobValue } from '@/features/jobForm/application/useJobForm';
import type { SalaryConvention } from '@/features/regions/domain/ruleSet.types';
import { useFormatter } from '@/i18n/LocaleProvider';

const DAILY_HOURS = 8;

interface SalaryModalProps {
  convention: SalaryConvention;
  onConfirm: (hourlyRateCents: number) => void;
  onClose: () => void;
}

/** Converts the pay of a day or a month to an hourly rate. */
export function SalaryModal({ convention, onConfirm, onClose }: SalaryModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimalInput, formatHourlyRate } = useFormatter();
  const currency = useJobValue('currency');
  const defaultHours = {
    day: formatDecimalInput(DAILY_HOURS),
    month: formatDecimalInput(convention.monthlyHours),
  };
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(salaryFormSchema),
    defaultValues: {
      unit: convention.unit,
      amount: '',
      hours: defaultHours[convention.unit],
    },
  });
  const [unit, amount, hours] = useWatch({
    control,
    name: ['unit', 'amount', 'hours'],
  });
  const rateCents = salaryFormSchema.safeParse({ unit, amount, hours }).data;

  function selectUnit(selectedUnit: SalaryUnit): void {
    if (selectedUnit === unit) return;
    setValue('unit', selectedUnit);
    setValue('hours', defaultHours[selectedUnit], { shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('jobs.salary.title')}
      hasChanges={amount !== ''}
      onClose={onClose}
      footer={
        <Button
          label={
            rateCents === undefined
              ? t('common.continue')
              : t('jobs.salary.confirm', { rate: formatHourlyRate(rateCents, currency) })
          }
          onPress={handleSubmit(onConfirm)}
        />
      }
    >
      <SegmentedControl
        label={t('jobs.salary.open')}
        options={salaryUnitSchema.options.map((value) => ({
          value,
          label: t(`jobs.salary.${value}.unit`),
        }))}
        value={unit}
        onChange={selectUnit}
      />
      <Columns>
        <FormMoneyField
          autoFocus
          control={control}
          name="amount"
          currency={currency}
          label={t(`jobs.salary.${unit}.amount`)}
        />
        <FormTextField
          selectTextOnFocus
          control={control}
          name="hours"
          keyboardType="numbers-and-punctuation"
          label={t(`jobs.salary.${unit}.hours`)}
        />
      </Columns>
      <AppText variant="detail" color="textMuted">
        {t('jobs.salary.hint')}
      </AppText>
    </FormSheet>
  );
}
