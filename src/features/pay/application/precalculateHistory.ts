import type { Database, Records } from '@/database/database.types';
import type { Job } from '@/features/jobs/domain/job.types';
import { listStoredMonths } from '@/features/shifts/domain/shiftsByMonth';
import { type DateRange, getMonthRange, listMonths } from '@/utils/calendarDate';
import { yieldToEventLoop } from '@/utils/scheduling';

/** Runs the cached queries of one job for one calendar month. */
export type MonthCalculation = (job: Job, records: Records, monthRange: DateRange) => void;

function listHistoryMonthRanges({ shiftsByMonth }: Records): DateRange[] {
  const storedMonths = listStoredMonths(shiftsByMonth);
  const [firstMonth] = storedMonths;
  if (!firstMonth) return [];
  const range = { start: `${firstMonth}-01`, end: `${storedMonths.at(-1)}-01` };
  return listMonths(range).map(getMonthRange);
}

/** Runs `calculateMonth` for every job and month, newest first and one month to a task. */
export async function precalculateHistory(
  database: Database,
  calculateMonth: MonthCalculation,
  signal: AbortSignal,
): Promise<void> {
  await database.loadHistory();
  for (const monthRange of listHistoryMonthRanges(database.store.getState()).reverse()) {
    await yieldToEventLoop();
    if (signal.aborted) return;
    await database.runQuery((records) =>
      records.jobs.forEach((job) => calculateMonth(job, records, monthRange)),
    );
  }
}
