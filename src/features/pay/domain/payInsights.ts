import type { Job } from '@/features/jobs/domain/job.types';
import { hasRounding, overrideTerms } from '@/features/jobs/domain/terms';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { DateRange } from '@/utils/calendarDate';

import { calculatePay } from './calculatePay';

/** Comparisons that explain a gross. None of them is part of it. */
export interface PayInsights {
  /** The gross less the gross without time-clock rounding. */
  roundingEffectCents: number;
}

export function calculatePayInsights(
  job: Job,
  shifts: readonly Shift[],
  range: DateRange,
): PayInsights {
  const calculateGrossCents = (variant: Job): number =>
    calculatePay(variant, shifts, range).grossCents;
  return {
    roundingEffectCents: hasRounding(job, range)
      ? calculateGrossCents(job) - calculateGrossCents(overrideTerms(job, { roundingMinutes: 0 }))
      : 0,
  };
}
