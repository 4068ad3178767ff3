import type { CalendarMonth } from '@/utils/calendarDate';

import type { Goal, GoalKey } from './goal.types';

export function findGoal(goals: readonly Goal[], key: GoalKey): Goal | undefined {
  return goals.find(
    (goal) => goal.kind === key.kind && goal.month === key.month && goal.currency === key.currency,
  );
}

/** Lists the goals in `currency` of the months before `month`, newest first. */
export function listEarlierGoals(
  goals: readonly Goal[],
  month: CalendarMonth,
  currency: string,
): Goal[] {
  return goals
    .filter((goal) => goal.month < month && goal.currency === currency)
    .sort(
      (first, second) =>
        second.month.localeCompare(first.month) || first.kind.localeCompare(second.kind),
    );
}

/** Finds the latest goal before `key.month` with the same kind and currency. */
export function findPreviousGoal(goals: readonly Goal[], key: GoalKey): Goal | undefined {
  return listEarlierGoals(goals, key.month, key.currency).find((goal) => goal.kind === key.kind);
}
