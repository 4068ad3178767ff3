import type { Job } from '@/features/jobs/domain/job.types';
import { roundCents } from '@/utils/money';

import { type LineAmount, roundLineCents } from './ledger';

interface GrossParts {
  /** The sum of the rounded lines on which the supplement is paid. */
  wagesCents: number;
  supplementCents: number;
  deductionLimitCents: number;
  grossCents: number;
}

/** Returns the unrounded wage supplement on `wagesCents`. */
export function calculateSupplementCents(job: Job, wagesCents: number): number {
  return (wagesCents * (job.wageSupplementPercent ?? 0)) / 100;
}

/** `lineAmounts` must hold one sum per line. */
export function calculateGrossParts(job: Job, lineAmounts: readonly LineAmount[]): GrossParts {
  let wagesCents = 0;
  let deductionsCents = 0;
  for (const amount of lineAmounts) {
    if (amount.kind === 'mealDeduction') deductionsCents -= roundLineCents(amount);
    else wagesCents += roundLineCents(amount);
  }
  const supplementCents = roundCents(calculateSupplementCents(job, wagesCents));
  const netCents = wagesCents + supplementCents - deductionsCents;
  const grossCents = Math.max(0, netCents);
  return { wagesCents, supplementCents, deductionLimitCents: grossCents - netCents, grossCents };
}
