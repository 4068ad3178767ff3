import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { UnsavedChangesGuard } from '@/components/forms/UnsavedChangesGuard';
import { JobPicker } from '@/components/jobs/JobPicker';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import { useJob, useUsableJobs } from '@/features/jobs/application/useJobs';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import { savePayItem } from '@/features/payItems/application/payItemActions';
import {
  getPayItemFormValues,
  payItemFormSchema,
  type PayItemOrigin,
} from '@/features/payItems/application/payItemForm';
import {
  PAY_ITEM_KINDS,
  type PayItem,
  type PayItemValues,
} from '@/features/payItems/domain/payItem.types';
import { proposePayout } from '@/features/payItems/domain/proposals';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { DeletePayItemButton } from './DeletePayItemButton';
import { BonusFields, PaidLeaveFields, TipPayoutFields } from './PayItemFields';

const KIND_FIELDS = { paidLeave: PaidLeaveFields, bonus: BonusFields, tipPayout: TipPayoutFields };

interface PayItemFormProps {
  source: PayItem | PayItemOrigin;
  initialJob: Job;
}

export function PayItemForm({ source, initialJob }: PayItemFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const formatter = useFormatter();
  const { runSave, isSaving } = useSave();
  const payItems = useRecords((records) => records.payItems);
  const savedItem = 'id' in source ? source : undefined;
  const [itemId] = useState(() => savedItem?.id ?? services.createId());
  const [defaultValues] = useState(() =>
    getPayItemFormValues(source, initialJob, payItems, formatter),
  );
  const [isFinished, setIsFinished] = useState(false);
  const form = useForm({ defaultValues, resolver: zodResolver(payItemFormSchema) });
  const [kind, jobId, date] = useWatch({ control: form.control, name: ['kind', 'jobId', 'date'] });
  const jobs = [...new Set([...useUsableJobs(), initialJob])];
  const job = useJob(jobId) ?? initialJob;
  const allowsPayout = kind === 'tipPayout' || getTerms(job, date).tipped;
  const kinds = PAY_ITEM_KINDS.filter((value) => value !== 'tipPayout' || allowsPayout);
  const KindFields = KIND_FIELDS[kind];

  function selectKind(newKind: PayItem['kind']): void {
    if (newKind === kind) return;
    // An invalid value in a hidden field would block the save.
    form.resetField('hours');
    form.setValue('kind', newKind, { shouldDirty: savedItem !== undefined });
  }

  /** A new item takes the job's payout proposal in the fields that the user has not changed. */
  function selectJob(newJobId: string): void {
    form.setValue('jobId', newJobId, { shouldDirty: true });
    if (savedItem) return;
    const proposal = proposePayout(
      jobs.find(({ id }) => id === newJobId) ?? job,
      payItems,
      source.date,
    );
    for (const name of ['start', 'end', 'isOnPaycheck'] as const) {
      if (!form.getFieldState(name).isDirty) form.setValue(name, proposal[name]);
    }
  }

  async function saveValues(values: PayItemValues): Promise<void> {
    await savePayItem(services, itemId, values);
    Keyboard.dismiss();
    services.playSuccessHaptic();
    showToast(
      'success',
      t('shifts.saved.total', { amount: formatter.formatMoney(values.amountCents, job.currency) }),
    );
    setIsFinished(true);
  }

  function handleSave(): void {
    if (!isFinished) void runSave(form.handleSubmit(saveValues));
  }

  function closeEditor(): void {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Shifts', params: { savedPayItemId: itemId } }),
    );
  }

  return (
    <>
      <StackLayout
        header={
          <GradientHeader
            title={t(`payItems.kinds.${kind}`)}
            subtitle={job.name}
            dismissKind="close"
          />
        }
        footer={<Button label={t('common.save')} isLoading={isSaving} onPress={handleSave} />}
      >
        <ChipGroup
          label={t('payItems.kind')}
          options={kinds.map((value) => ({ value, label: t(`payItems.kinds.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
        <KindFields form={form} job={job} />
        <JobPicker jobs={jobs} jobId={job.id} onChange={selectJob} />
        {savedItem && (
          <DeletePayItemButton item={savedItem} onDeleted={() => setIsFinished(true)} />
        )}
      </StackLayout>
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        isFinished={isFinished}
        onFinish={closeEditor}
      />
    </>
  );
}
