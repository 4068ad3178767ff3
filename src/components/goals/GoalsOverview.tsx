import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { GOAL_KINDS } from '@/features/goals/domain/goal.types';
import { findGoal, listEarlierGoals } from '@/features/goals/domain/goalLookup';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecords } from '@/services/useFocusedRecords';
import { type CalendarMonth, getMonth } from '@/utils/calendarDate';

import { GoalProgressCard } from './GoalProgressCard';

interface GoalsOverviewProps {
  month: CalendarMonth;
  currency: string;
  /** True when the figures around the goals exclude some of the jobs that the goals count. */
  isJobFiltered: boolean;
}

/** Shows the goals of `month` and, for the current month, a row that opens the Goals screen. */
export function GoalsOverview({
  month,
  currency,
  isJobFiltered,
}: GoalsOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonth } = useFormatter();
  const goals = useFocusedRecords((records) => records.goals);
  const isCurrentMonth = month === getMonth(useToday());
  const monthGoals = GOAL_KINDS.flatMap((kind) => findGoal(goals, { kind, month, currency }) ?? []);
  const hasGoal = monthGoals.length > 0;

  function getRowDetail(): string | undefined {
    if (hasGoal) return isJobFiltered ? t('goals.countsAllJobs') : undefined;
    const [lastGoal] = listEarlierGoals(goals, month, currency);
    return lastGoal && t('goals.lastGoal', { amount: formatMoney(lastGoal.targetCents, currency) });
  }

  return (
    <>
      {monthGoals.map((goal) => (
        <GoalProgressCard key={goal.id} goal={goal} />
      ))}
      {isCurrentMonth && (
        <ListRow
          icon="flag-outline"
          title={
            hasGoal
              ? t('goals.edit')
              : t('goals.setForMonth', { month: formatMonth(month, 'longMonth') })
          }
          detail={getRowDetail()}
          onPress={() => navigation.navigate('Goals', { currency })}
        />
      )}
    </>
  );
}
