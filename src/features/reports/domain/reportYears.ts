import type { Job } from '@/features/jobs/domain/job.types';
import { getJobRuleSet } from '@/features/jobs/domain/terms';
import { addDays, type CalendarDate, type DateRange, getYear } from '@/utils/calendarDate';

/** The first day of a year, as `MM-DD`. */
export type YearStart = string;

export const CALENDAR_YEAR_START: YearStart = '01-01';

const TAX_YEAR_STARTS: Readonly<Record<string, YearStart>> = {
  GB: '04-06',
  AU: '07-01',
  NZ: '04-01',
};

/** Lists the calendar year's start, then that of each other tax year of `jobs`. */
export function listYearStarts(jobs: readonly Job[], today: CalendarDate): YearStart[] {
  const taxYearStarts = jobs.flatMap(
    (job) => TAX_YEAR_STARTS[getJobRuleSet(job, today).countryCode ?? ''] ?? [],
  );
  return [CALENDAR_YEAR_START, ...new Set(taxYearStarts)];
}

/** Returns the year from `yearStart` that contains `date`. */
export function getReportYear(yearStart: YearStart, date: CalendarDate): DateRange {
  const year = getYear(date) - (date < `${getYear(date)}-${yearStart}` ? 1 : 0);
  return { start: `${year}-${yearStart}`, end: addDays(`${year + 1}-${yearStart}`, -1) };
}

export function isCalendarYear({ start, end }: DateRange): boolean {
  return getYear(start) === getYear(end);
}

/** Returns "2027", or "2026–2027" for a tax year. */
export function formatReportYear(year: DateRange): string {
  const startYear = String(getYear(year.start));
  return isCalendarYear(year) ? startYear : `${startYear}–${getYear(year.end)}`;
}
