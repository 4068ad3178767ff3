import { calculateTotalCents } from '@/features/pay/domain/earnings';

import type { PeriodComparison } from './stats.types';

/** Returns the change in earnings as a whole percentage, or undefined with no previous earnings. */
export function calculateChangePercent({
  current,
  previous,
}: PeriodComparison): number | undefined {
  const previousCents = calculateTotalCents(previous.earnings);
  if (previousCents <= 0) return undefined;
  return Math.round((calculateTotalCents(current.earnings) * 100) / previousCents) - 100;
}
