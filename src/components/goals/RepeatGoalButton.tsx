import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { saveGoal } from '@/features/goals/application/goalActions';
import type { GoalKey } from '@/features/goals/domain/goal.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

interface RepeatGoalButtonProps {
  goalKey: GoalKey;
  /** The target of an earlier month. */
  targetCents: number;
}

export function RepeatGoalButton({ goalKey, targetCents }: RepeatGoalButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const services = useServices();
  const { runSave, isSaving } = useSave();

  async function repeatGoal(): Promise<void> {
    if (await runSave(() => saveGoal(services, goalKey, targetCents))) services.playSuccessHaptic();
  }

  return (
    <Button
      label={t('goals.repeat', { amount: formatMoney(targetCents, goalKey.currency) })}
      isLoading={isSaving}
      onPress={repeatGoal}
    />
  );
}
