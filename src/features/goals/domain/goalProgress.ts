import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';

import type { Goal, GoalKind } from './goal.types';

export interface GoalProgress {
  earnedCents: number;
  /** 0 once the target is reached. */
  remainingCents: number;
  /** Rounded down, so that 100 means reached. It can exceed 100. */
  percent: number;
  /** Rounded up. Undefined without a positive average per shift. */
  remainingShiftCount: number | undefined;
}

/** Returns the part of `earnings` that counts toward a goal of `kind`. */
export function getGoalCents(kind: GoalKind, earnings: Earnings): number {
  return kind === 'tips' ? earnings.netTipsCents : calculateTotalCents(earnings);
}

/** `earnings` covers the goal's month, and `sample` gives the average per shift. */
export function calculateGoalProgress(
  { kind, targetCents }: Goal,
  earnings: Earnings,
  sample: Earnings,
): GoalProgress {
  const earnedCents = getGoalCents(kind, earnings);
  const remainingCents = Math.max(0, targetCents - earnedCents);
  const sampleCents = getGoalCents(kind, sample);
  const hasAverage = sampleCents > 0 && sample.shiftCount > 0;
  return {
    earnedCents,
    remainingCents,
    percent: Math.max(0, Math.floor((earnedCents * 100) / targetCents)),
    remainingShiftCount: hasAverage
      ? Math.ceil((remainingCents * sample.shiftCount) / sampleCents)
      : undefined,
  };
}
