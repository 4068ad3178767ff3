import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import { addRunningTip, removeRunningTip } from '@/features/clock/application/clockActions';
import { runningTipFormSchema } from '@/features/clock/application/runningTipForm';
import { useJob } from '@/features/jobs/application/useJobs';
import type { RunningShift, RunningTip } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { joinParts } from '@/utils/text';
import { getZonedTime } from '@/utils/timeZone';

const TIP_ICONS = { cash: 'cash-outline', card: 'card-outline' } as const;

interface AddTipModalProps {
  shift: RunningShift;
  onClose: () => void;
  /** Shown below the tips. */
  children?: ReactNode;
}

/** Adds one tip to the running shift, and lists the earlier ones so that one can be removed. */
export function AddTipModal({ shift, onClose, children }: AddTipModalProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const services = useServices();
  const job = useJob(shift.jobId);
  const { runSave, saveError } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(runningTipFormSchema),
    defaultValues: { amount: '' },
  });
  if (!job) return null;
  const { currency } = job;

  function renderSaveButton(kind: RunningTip['kind']): ReactElement {
    const submitForm = handleSubmit(async ({ amountCents }) => {
      await addRunningTip(services, { kind, amountCents });
      services.playSuccessHaptic();
      onClose();
    });
    return (
      <Button
        icon={TIP_ICONS[kind]}
        label={t(`today.tip.kinds.${kind}`)}
        onPress={() => void runSave(submitForm)}
      />
    );
  }

  function renderTip({ id, kind, amountCents, enteredAtMs }: RunningTip): ReactElement {
    const amount = formatMoney(amountCents, currency);
    return (
      <ListRow
        key={id}
        icon={TIP_ICONS[kind]}
        title={amount}
        detail={joinParts([
          t(`today.tip.kinds.${kind}`),
          formatTime(getZonedTime(enteredAtMs, shift.timeZone).minuteOfDay),
        ])}
        trailing={
          <IconButton
            icon="trash-outline"
            color="negative"
            label={t('jobs.remove', { name: amount })}
            onPress={() => void runSave(() => removeRunningTip(services, id))}
          />
        }
      />
    );
  }

  return (
    <FormSheet
      title={t('today.tip.add')}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={
        <Columns>
          {renderSaveButton('cash')}
          {renderSaveButton('card')}
        </Columns>
      }
    >
      <FormMoneyField
        autoFocus
        control={control}
        name="amount"
        currency={currency}
        label={t('today.tip.amount')}
      />
      {shift.tips?.map(renderTip).reverse()}
      {children}
    </FormSheet>
  );
}
