import type { Database } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getEarnings, getRequiredRange } from '@/features/pay/application/payQueries';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { findHistoryRange } from '@/features/shifts/domain/shiftQueries';
import { addDays, type DateRange } from '@/utils/calendarDate';
import { yieldToEventLoop } from '@/utils/scheduling';

import { findFirstDifference } from '../domain/firstDifference';

const DAYS_PER_TASK = 180;

/** Returns the days whose pay can differ between `job` and `newJob`. */
function findAffectedRange(job: Job, newJob: Job, records: PayRecords): DateRange | undefined {
  const historyRange = findHistoryRange([job], records.shiftsByMonth);
  const date = historyRange && findFirstDifference(job, newJob, historyRange.start);
  if (!historyRange || !date) return undefined;
  // A change also affects the earlier days of its workweek and pay period.
  const weekRange = getRequiredRange(job, { start: date, end: date });
  const { start } = getPayPeriod(job, weekRange.start);
  return getRequiredRange(job, { start, end: historyRange.end });
}

function getPayCents(job: Job, records: PayRecords, range: DateRange): number {
  const { wagesCents, reimbursementCents } = getEarnings([job], records, range);
  return wagesCents + reimbursementCents;
}

/**
 * Returns by how much the pay of the saved shifts changes when `newJob` replaces `job`, or
 * undefined once `signal` is aborted.
 */
export async function calculatePayEffectCents(
  database: Database,
  job: Job,
  newJob: Job,
  signal?: AbortSignal,
): Promise<number | undefined> {
  const range = await database.runQuery((records) => findAffectedRange(job, newJob, records));
  if (!range) return 0;

  let effectCents = 0;
  for (let start = range.start; start <= range.end; start = addDays(start, DAYS_PER_TASK)) {
    if (start > range.start) await yieldToEventLoop();
    if (signal?.aborted) return undefined;
    const end = addDays(start, DAYS_PER_TASK - 1);
    const taskRange = { start, end: end < range.end ? end : range.end };
    effectCents += await database.runQuery(
      (records) => getPayCents(newJob, records, taskRange) - getPayCents(job, records, taskRange),
    );
  }
  return effectCents;
}
