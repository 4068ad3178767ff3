import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useModalState } from '@/components/ui/useModalState';
import type { GoalKey } from '@/features/goals/domain/goal.types';
import { findGoal, findPreviousGoal } from '@/features/goals/domain/goalLookup';
import { useRecords } from '@/services/useRecords';

import { GoalModal } from './GoalModal';
import { GoalProgressCard } from './GoalProgressCard';
import { RepeatGoalButton } from './RepeatGoalButton';
import { useGoalTitle } from './useGoalTitle';

/** Shows the goal for `goalKey`, or the controls that create it. */
export function EditableGoalCard({ goalKey }: { goalKey: GoalKey }): ReactElement {
  const { t } = useTranslation();
  const goals = useRecords((records) => records.goals);
  const title = useGoalTitle(goalKey);
  const modal = useModalState();
  const goal = findGoal(goals, goalKey);
  const previousGoal = findPreviousGoal(goals, goalKey);

  const editButton = (
    <Button
      variant={goal || previousGoal ? 'secondary' : 'tinted'}
      label={t(`goals.${goal ? 'change' : 'set'}.${goalKey.kind}`)}
      onPress={modal.open}
    />
  );

  return (
    <>
      {goal ? (
        <GoalProgressCard goal={goal}>{editButton}</GoalProgressCard>
      ) : (
        <Card>
          <SectionLabel title={title} />
          <AppText>{t(`goals.questions.${goalKey.kind}`)}</AppText>
          {previousGoal && (
            <RepeatGoalButton goalKey={goalKey} targetCents={previousGoal.targetCents} />
          )}
          {editButton}
        </Card>
      )}
      {modal.isOpen && <GoalModal goalKey={goalKey} goal={goal} onClose={modal.close} />}
    </>
  );
}
