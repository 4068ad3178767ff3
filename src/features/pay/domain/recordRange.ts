import type { Job } from '@/features/jobs/domain/job.types';
import { findPayItemRange } from '@/features/payItems/domain/payItemQueries';
import { belongsToJobs, findHistoryRange } from '@/features/shifts/domain/shiftQueries';
import type { DateRange } from '@/utils/calendarDate';

import type { PayRecords } from './pay.types';

/** Returns the dates of the first and the last shift or pay item. */
export function findRecordRange(jobs: readonly Job[], records: PayRecords): DateRange | undefined {
  const ranges = [
    findHistoryRange(jobs, records.shiftsByMonth),
    findPayItemRange(records.payItems, (item) => belongsToJobs(item, jobs)),
  ];
  const dates = ranges.flatMap((range) => (range ? [range.start, range.end] : [])).sort();
  const start = dates.at(0);
  const end = dates.at(-1);
  return start && end ? { start, end } : undefined;
}
