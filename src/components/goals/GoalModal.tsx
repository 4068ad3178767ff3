import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { zodResolver } from '@/core/zodResolver';
import { deleteGoal, saveGoal } from '@/features/goals/application/goalActions';
import { goalFormSchema } from '@/features/goals/application/goalForm';
import { getPreviousMonthCents } from '@/features/goals/application/goalQueries';
import type { Goal, GoalKey } from '@/features/goals/domain/goal.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useRecordQuery } from '@/services/useRecordQuery';

import { useGoalTitle } from './useGoalTitle';

interface GoalModalProps {
  goalKey: GoalKey;
  /** The stored goal for `goalKey`, if there is one. */
  goal: Goal | undefined;
  onClose: () => void;
}

export function GoalModal({ goalKey, goal, onClose }: GoalModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMoneyInput } = useFormatter();
  const services = useServices();
  const title = useGoalTitle(goalKey);
  const { runSave, isSaving, saveError } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { target: formatMoneyInput(goal?.targetCents) },
  });
  const previousMonthCents =
    useRecordQuery((records) => getPreviousMonthCents(records, goalKey)) ?? 0;
  const hint = t('goals.lastMonth', { amount: formatMoney(previousMonthCents, goalKey.currency) });

  async function writeAndClose(write: () => Promise<void>): Promise<void> {
    if (!(await runSave(write))) return;
    services.playSuccessHaptic();
    onClose();
  }

  const submitForm = handleSubmit(({ targetCents }) =>
    writeAndClose(() => saveGoal(services, goalKey, targetCents)),
  );

  return (
    <FormSheet
      title={title}
      hasChanges={formState.isDirty}
      error={saveError}
      onClose={onClose}
      footer={<Button label={t('goals.save')} isLoading={isSaving} onPress={submitForm} />}
    >
      <FormMoneyField
        autoFocus
        control={control}
        name="target"
        currency={goalKey.currency}
        label={t(`goals.targets.${goalKey.kind}`)}
        hint={previousMonthCents > 0 ? hint : undefined}
      />
      {goal && (
        <Button
          variant="dangerText"
          label={t('goals.remove')}
          onPress={() => writeAndClose(() => deleteGoal(services, goal.id))}
        />
      )}
    </FormSheet>
  );
}
