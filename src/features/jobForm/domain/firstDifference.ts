import type { Job } from '@/features/jobs/domain/job.types';
import type { CalendarDate } from '@/utils/calendarDate';

import { HOLIDAY_FIELD_NAMES } from './jobDraft';
import { getRowKey, listHistoryRows, serializeValue } from './jobHistory';

/** Maps the text of each value that pay depends on to its first day, `jobStart` if it has none. */
function getValueDates(job: Job, jobStart: CalendarDate): Map<string, CalendarDate> {
  const dates = new Map([[job.currency, jobStart]]);
  for (const row of listHistoryRows(job)) {
    dates.set(`${getRowKey(row)}/${serializeValue(row)}`, row.effectiveFrom ?? jobStart);
  }
  for (const name of HOLIDAY_FIELD_NAMES) {
    for (const date of job[name]) dates.set(`${name}/${date}`, date);
  }
  return dates;
}

/** Returns the first day on which two versions of a job differ in a value that pay depends on. */
export function findFirstDifference(
  first: Job,
  second: Job,
  jobStart: CalendarDate,
): CalendarDate | undefined {
  const firstDates = getValueDates(first, jobStart);
  const secondDates = getValueDates(second, jobStart);
  return [...firstDates, ...secondDates]
    .filter(([text]) => firstDates.has(text) !== secondDates.has(text))
    .map(([, date]) => (date < jobStart ? jobStart : date))
    .sort()[0];
}
