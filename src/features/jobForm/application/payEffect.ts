import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings, getRequiredRange } from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { findHistoryRange } from '@/features/shifts/domain/shiftQueries';

/** Returns by how much the wages of the saved shifts change when `newJob` replaces `job`. */
export function getPayEffectCents(job: Job, newJob: Job, records: PayRecords): number {
  const historyRange = findHistoryRange([job], records.shiftsByMonth);
  if (!historyRange) return 0;
  const range = getRequiredRange(job, historyRange);
  return (
    getEarnings([newJob], records, range).wagesCents - getEarnings([job], records, range).wagesCents
  );
}
