import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import type { Job } from '@/features/jobs/domain/job.types';
import { saveStub } from '@/features/stubs/application/stubActions';
import { createStubFormSchema, toStubFormValues } from '@/features/stubs/application/stubForm';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useToday } from '@/services/useClockValue';
import type { DateRange } from '@/utils/calendarDate';

import { RemoveStubButton } from './RemoveStubButton';

export interface StubFormProps {
  job: Job;
  period: DateRange;
  stub?: Stub;
}

export function StubFormModal({
  job,
  period,
  stub,
  onClose,
}: StubFormProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const { runSave, isSaving, saveError } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createStubFormSchema(period)),
    defaultValues: toStubFormValues(stub, formatter),
  });

  const submitForm = handleSubmit(async (amounts) => {
    if (!(await runSave(() => saveStub(services, job.id, period, amounts)))) return;
    services.playSuccessHaptic();
    showToast('success', t('stubs.saved'));
    onClose();
  });

  return (
    <FormSheet
      title={t(stub ? 'stubs.edit' : 'stubs.compare')}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <AppText color="textMuted">
        {t('stubs.form.period', { dates: formatter.formatDateRange(period, today) })}
      </AppText>
      {period.end > today && <Notice tone="caution" message={t('stubs.form.openPeriod')} />}
      <FormMoneyField
        control={control}
        name="grossCents"
        autoFocus={!stub}
        currency={job.currency}
        label={t('stubs.form.gross')}
      />
      <SectionLabel title={t('stubs.form.optional')} />
      <FormMoneyField
        control={control}
        name="includedTipsCents"
        currency={job.currency}
        label={t('stubs.form.tips')}
      />
      <FormMoneyField
        control={control}
        name="otherPayCents"
        currency={job.currency}
        label={t('stubs.form.otherPay')}
        hint={t('stubs.form.otherPayHint')}
      />
      <Columns>
        <FormTextField
          control={control}
          name="workedMinutes"
          keyboardType="numbers-and-punctuation"
          label={t('stubs.form.hours')}
        />
        <FormTextField
          control={control}
          name="overtimeMinutes"
          keyboardType="numbers-and-punctuation"
          label={t('stubs.form.overtime')}
        />
      </Columns>
      <AppText variant="detail" color="textMuted">
        {t('stubs.form.hoursHint')}
      </AppText>
      {stub && <RemoveStubButton stubId={stub.id} />}
    </FormSheet>
  );
}
