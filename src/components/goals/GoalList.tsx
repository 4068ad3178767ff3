import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingShiftsNotice } from '@/components/storage/MissingShiftsNotice';
import { FadeIn } from '@/components/ui/FadeIn';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { GOAL_KINDS } from '@/features/goals/domain/goal.types';
import { listEarlierGoals } from '@/features/goals/domain/goalLookup';
import { useDamagedMonths, useRecords } from '@/services/useRecords';
import { type CalendarMonth, getMonthRange } from '@/utils/calendarDate';

import { EditableGoalCard } from './EditableGoalCard';
import { GoalProgressCard } from './GoalProgressCard';

const MAX_EARLIER_GOAL_COUNT = 12;

interface GoalListProps {
  month: CalendarMonth;
  currency: string;
}

/** Lists the editable goals of `month`, then the results of earlier goals. */
export function GoalList({ month, currency }: GoalListProps): ReactElement {
  const { t } = useTranslation();
  const goals = useRecords((records) => records.goals);
  const earlierGoals = listEarlierGoals(goals, month, currency).slice(0, MAX_EARLIER_GOAL_COUNT);
  const damagedMonths = useDamagedMonths({
    start: getMonthRange(earlierGoals.at(-1)?.month ?? month).start,
    end: getMonthRange(month).end,
  });

  return (
    <>
      <MissingShiftsNotice months={damagedMonths} />
      {GOAL_KINDS.map((kind, index) => (
        <FadeIn key={kind} index={index}>
          <EditableGoalCard goalKey={{ kind, month, currency }} />
        </FadeIn>
      ))}
      {earlierGoals.length > 0 && (
        <FadeIn index={GOAL_KINDS.length}>
          <SectionLabel title={t('goals.earlier')} />
          {earlierGoals.map((goal) => (
            <GoalProgressCard key={goal.id} goal={goal} />
          ))}
        </FadeIn>
      )}
    </>
  );
}
