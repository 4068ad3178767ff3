import type { BaseServices } from '@/services/services.types';

import type { GoalKey } from '../domain/goal.types';
import { findGoal } from '../domain/goalLookup';

type GoalServices = Pick<BaseServices, 'database' | 'createId'>;

/** Creates the goal for `key`, or replaces its target. */
export function saveGoal(
  { database, createId }: GoalServices,
  key: GoalKey,
  targetCents: number,
): Promise<void> {
  return database.commit(({ goals }) => {
    const id = findGoal(goals, key)?.id ?? createId();
    return { goals: [...goals.filter((goal) => goal.id !== id), { ...key, id, targetCents }] };
  });
}

export function deleteGoal({ database }: GoalServices, goalId: string): Promise<void> {
  return database.commit(({ goals }) => ({ goals: goals.filter((goal) => goal.id !== goalId) }));
}
