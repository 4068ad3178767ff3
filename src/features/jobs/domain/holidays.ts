import { type Holiday, lacksPublicHolidays } from '@/features/regions/domain/publicHolidays';
import { type CalendarDate, getYear } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import { resolveHolidays } from './holidayEdits';
import type { Job } from './job.types';
import { getTerms, listDatedTerms } from './terms';

/** Each date takes its holiday from the region of the terms in force on it. */
const getHolidaysByDate = memoizeByIdentity((job: Job): ReadonlyMap<CalendarDate, Holiday> => {
  const allTerms = [job.terms[0], ...listDatedTerms(job).map(({ terms }) => terms)];
  return new Map(
    allTerms.flatMap((terms) =>
      [...resolveHolidays(terms, job)].filter(([date]) => getTerms(job, date) === terms),
    ),
  );
});

/** Lists the job's `regular` and `special` holidays of all years, in no order. */
export function listHolidays(job: Job): Holiday[] {
  return [...getHolidaysByDate(job).values()];
}

export function findHoliday(job: Job, date: CalendarDate): Holiday | undefined {
  return getHolidaysByDate(job).get(date);
}

/** False when holidays change the pay of `date` and the job may lack those of its year. */
export function areHolidaysConfirmed(job: Job, date: CalendarDate): boolean {
  const year = getYear(date);
  if (job.confirmedHolidayYears?.includes(year)) return true;

  const terms = getTerms(job, date);
  if (lacksPublicHolidays(terms, year)) return false;
  return (
    !terms.holidayDifferential ||
    listHolidays(job).some(
      (holiday) => holiday.kind === 'regular' && getYear(holiday.date) === year,
    )
  );
}
