import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/core/ServicesContext';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import type { Job } from '@/features/jobs/domain/job.types';
import {
  createMinimumFormSchema,
  saveMissingMinimum,
} from '@/features/pay/application/minimumForm';
import type { MinimumStatus } from '@/features/pay/domain/pay.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { DateRange } from '@/utils/calendarDate';

interface MinimumQuestionProps {
  job: Job;
  period: DateRange;
  status: Exclude<MinimumStatus, 'known'>;
}

function MinimumFormModal({
  job,
  period,
  status,
  onClose,
}: MinimumQuestionProps & { onClose: () => void }): ReactElement {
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
      onClose={onClose}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      {saveError ? <Notice tone="negative" message={saveError} /> : null}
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

/** Asks for the minimum wage of a period for which the rule set has no figure of its own. */
export function MinimumQuestion(props: MinimumQuestionProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="accent"
        title={t('pay.minimum.title')}
        message={t(`pay.minimum.${props.status}`)}
        actions={[{ label: t('pay.minimum.enter'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <MinimumFormModal {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
