import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import type { Job } from '@/features/jobs/domain/job.types';
import {
  createMinimumFormSchema,
  saveMissingMinimum,
} from '@/features/pay/application/minimumForm';
import type { MinimumStatus } from '@/features/regions/domain/ruleSet.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import type { DateRange } from '@/utils/calendarDate';

export interface MinimumWageProps {
  job: Job;
  period: DateRange;
  status: Exclude<MinimumStatus, 'known'>;
}

export function MinimumWageModal({
  job,
  period,
  status,
  onClose,
}: MinimumWageProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { formatDateRange } = useFormatter();
  const { runSave, isSaving, saveError } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMinimumFormSchema(job, period)),
    defaultValues: { minWageCents: '' },
  });

  const submitForm = handleSubmit(async ({ minWageCents }) => {
    if (!(await runSave(() => saveMissingMinimum(database, job.id, period, minWageCents)))) return;
    showToast('success', t('pay.minimum.saved'));
    onClose();
  });

  return (
    <FormSheet
      title={t('pay.minimum.title')}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormMoneyField
        autoFocus
        control={control}
        name="minWageCents"
        currency={job.currency}
        label={t('pay.minimum.label')}
        hint={t(`pay.minimum.hints.${status}`, { dates: formatDateRange(period) })}
      />
    </FormSheet>
  );
}
