import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { zodResolver } from '@/core/zodResolver';
import { lowerMinimumInput } from '@/features/jobForm/application/roleInputs';
import { useHasTipCredit, useJobValue } from '@/features/jobForm/application/useJobForm';
import type { JobPrompt } from '@/features/jobForm/application/useJobSave';
import { usePayEffect } from '@/features/jobForm/application/usePayEffect';
import { useFormatter } from '@/i18n/LocaleProvider';

import { PayEffectNotice } from '../changes/PayEffectNotice';

export function LowerMinimumModal({
  lowRate: { paidRateCents, minimum },
  applyMinimum,
  onAnswer,
  onClose,
}: Extract<JobPrompt, { kind: 'lowRate' }> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatHourlyRate, formatMoneyInput } = useFormatter();
  const currency = useJobValue('currency');
  const hasTipCredit = useHasTipCredit();
  const [hasLowerMinimum, setHasLowerMinimum] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lowerMinimumInput),
    defaultValues: {
      minWage: formatMoneyInput(hasTipCredit ? minimum.minWageCents : paidRateCents),
      minCashWage: formatMoneyInput(hasTipCredit ? paidRateCents : undefined),
    },
  });

  const typedAmounts = lowerMinimumInput.safeParse(useWatch({ control })).data;
  const payEffect = usePayEffect(applyMinimum(hasLowerMinimum ? typedAmounts : undefined));

  function submitAnswer(): void {
    if (hasLowerMinimum) void handleSubmit((amounts) => onAnswer(applyMinimum(amounts)))();
    else onAnswer(applyMinimum());
  }

  return (
    <FormSheet
      title={t('jobs.lowerMinimum.title')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={hasLowerMinimum && payEffect.isCalculating}
          onPress={submitAnswer}
        />
      }
    >
      <AppText color="textMuted">
        {t('jobs.lowerMinimum.message', {
          rate: formatHourlyRate(paidRateCents, currency),
          minimum: formatHourlyRate(minimum.minPaidRateCents, currency),
        })}
      </AppText>
      <RadioGroup
        label={t('jobs.lowerMinimum.title')}
        options={[
          {
            value: false,
            label: t('jobs.lowerMinimum.no'),
            detail: t('jobs.lowerMinimum.noDetail'),
          },
          { value: true, label: t('jobs.yes'), detail: t('jobs.lowerMinimum.yesDetail') },
        ]}
        value={hasLowerMinimum}
        onChange={setHasLowerMinimum}
      />
      {hasLowerMinimum && (
        <FormMoneyField
          control={control}
          name="minWage"
          currency={currency}
          label={t('jobs.lowerMinimum.minWage')}
        />
      )}
      {hasLowerMinimum && hasTipCredit && (
        <FormMoneyField
          control={control}
          name="minCashWage"
          currency={currency}
          label={t('jobs.lowerMinimum.minCashWage')}
        />
      )}
      {hasLowerMinimum && typedAmounts && <PayEffectNotice effect={payEffect} />}
    </FormSheet>
  );
}
