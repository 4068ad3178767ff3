import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { findTypedMinimum } from '@/features/jobs/domain/rates';
import { getRoleName } from '@/features/jobs/domain/roles';
import { createMinimumFormSchema } from '@/features/pay/application/minimumForm';
import { saveJobAnswer } from '@/features/pay/application/questionActions';
import {
  applyMinimumAnswer,
  type MinimumAnswer,
} from '@/features/pay/domain/questions/minimumQuestion';
import type { MinimumQuestion } from '@/features/pay/domain/questions/question.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import type { QuestionModalProps } from './questionModal.types';

export function MinimumWageModal({
  job,
  question,
  title,
  onClose,
}: QuestionModalProps<MinimumQuestion>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDate, formatMoney, formatMoneyInput } = useFormatter();
  const { runSave, isSaving, saveError } = useSave();
  const { date, roleId } = question;
  const { minWageCents, minPaidRateCents } = getMinimum(job, date, roleId);
  const typedMinimum = findTypedMinimum(job, roleId, date);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createMinimumFormSchema(typedMinimum?.kind === 'reduced' ? 0 : minWageCents),
    ),
    defaultValues: { minWage: '', minCashWage: '' },
  });
  const keepLabel =
    minWageCents > 0
      ? t('questions.minimum.keep', { amount: formatMoney(minWageCents, job.currency) })
      : t('questions.minimum.none');

  async function submitAnswer(answer: MinimumAnswer): Promise<void> {
    const saveAnswer = (): Promise<void> =>
      saveJobAnswer(services, job.id, (storedJob) =>
        applyMinimumAnswer(storedJob, question, answer),
      );
    if (await runSave(saveAnswer)) onClose();
  }

  return (
    <FormSheet
      title={title}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={
        formState.isDirty ? (
          <Button
            label={t('common.save')}
            isLoading={isSaving}
            onPress={handleSubmit(submitAnswer)}
          />
        ) : (
          <Button
            variant="tinted"
            label={keepLabel}
            isLoading={isSaving}
            onPress={() => submitAnswer({ minWageCents })}
          />
        )
      }
    >
      <AppText>
        {t('questions.minimum.explanation', { date: formatDate(date, 'monthDayYear') })}
      </AppText>
      <FormMoneyField
        control={control}
        name="minWage"
        currency={job.currency}
        label={t('questions.minimum.label')}
        placeholder={formatMoneyInput(minWageCents)}
        hint={typedMinimum?.roleId && getRoleName(job, roleId)}
      />
      {minPaidRateCents < minWageCents && (
        <FormMoneyField
          control={control}
          name="minCashWage"
          currency={job.currency}
          label={t('questions.minimum.cashLabel')}
          placeholder={formatMoneyInput(minPaidRateCents)}
        />
      )}
    </FormSheet>
  );
}
