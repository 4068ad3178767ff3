import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { DistanceUnit } from '@/features/jobs/domain/terms.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { roundMoney } from '@/utils/money';

const KILOMETERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** Returns what the job repays for the distance of one shift, which may be in the other unit. */
export function calculateReimbursementCents(
  job: Job,
  { date, distance }: Pick<Shift, 'date' | 'distance'>,
): number {
  const rate = distance && getTerms(job, date).distanceRate;
  if (!rate) return 0;
  const unitRatio = KILOMETERS_PER_UNIT[distance.unit] / KILOMETERS_PER_UNIT[rate.unit];
  return roundMoney(distance.value * unitRatio * rate.rateCents, job.currency);
}
