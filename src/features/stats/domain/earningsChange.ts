import { calculateTotalCents } from '@/features/pay/domain/earnings';

import type { PeriodComparison } from './stats.types';

/** A larger increase means that the previous range has too few shifts to be a baseline. */
const MAX_CHANGE_PERCENT = 999;

/** Returns the change in earnings as a whole percentage, or undefined with no usable baseline. */
export function calculateChangePercent({
  current,
  previous,
}: PeriodComparison): number | undefined {
  const previousCents = calculateTotalCents(previous.earnings);
  if (previousCents <= 0) return undefined;
  const percent = Math.round((calculateTotalCents(current.earnings) * 100) / previousCents) - 100;
  return percent > MAX_CHANGE_PERCENT ? undefined : percent;
}
