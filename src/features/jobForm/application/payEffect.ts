import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings, getRequiredRange } from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { findHistoryRange } from '@/features/shifts/domain/shiftQueries';

/** Returns by how much the pay of the saved shifts changes when `newJob` replaces `job`. */
export function getPayEffectCents(job: Job, newJob: Job, records: PayRecords): number {
  const historyRange = findHistoryRange([job], records.shiftsByMonth);
  if (!historyRange) return 0;
  const range = getRequiredRange(job, historyRange);
  function getPayCents(version: Job): number {
    const { wagesCents, reimbursementCents } = getEarnings([version], records, range);
    return wagesCents + reimbursementCents;
  }
  return getPayCents(newJob) - getPayCents(job);
}
