import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings } from '@/features/pay/application/payQueries';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { Earnings, PayRecords } from '@/features/pay/domain/pay.types';
import { type CalendarDate, type DateRange, listDates } from '@/utils/calendarDate';

export interface DaySummary {
  date: CalendarDate;
  /** Wages plus net tips, for each job that has a positive amount. */
  jobTotals: { jobId: string; cents: number }[];
}

interface WeekSummary {
  earnings: Earnings;
  days: DaySummary[];
}

/** `jobs` must share a currency. */
export function getWeekSummary(
  jobs: readonly Job[],
  records: PayRecords,
  week: DateRange,
): WeekSummary {
  function summarizeDay(date: CalendarDate): DaySummary {
    const jobTotals = jobs.map((job) => ({
      jobId: job.id,
      cents: calculateTotalCents(getEarnings([job], records, { start: date, end: date })),
    }));
    return { date, jobTotals: jobTotals.filter(({ cents }) => cents > 0) };
  }

  return { earnings: getEarnings(jobs, records, week), days: listDates(week).map(summarizeDay) };
}
