import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import type { Job } from '@/features/jobs/domain/job.types';
import { saveJobAnswer } from '@/features/pay/application/questionActions';
import { deductionFormSchema } from '@/features/stubs/application/deductionForm';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

interface DeductionFormModalProps {
  job: Job;
  onClose: () => void;
}

export function DeductionFormModal({ job, onClose }: DeductionFormModalProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDecimalInput } = useFormatter();
  const { runSave, isSaving, saveError } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deductionFormSchema),
    defaultValues: { deductionPercent: formatDecimalInput(job.deductionPercent) },
  });

  const submitForm = handleSubmit(async ({ deductionPercent }) => {
    const applyPercent = (storedJob: Job): Job => ({ ...storedJob, deductionPercent });
    if (await runSave(() => saveJobAnswer(services, job.id, applyPercent))) onClose();
  });

  return (
    <FormSheet
      title={t('paycheck.deductions.title')}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <AppText color="textMuted">{t('paycheck.deductions.intro')}</AppText>
      <FormTextField
        autoFocus
        control={control}
        name="deductionPercent"
        keyboardType="decimal-pad"
        label={t('paycheck.deductions.label')}
        suffix="%"
      />
    </FormSheet>
  );
}
