import { areHolidaysConfirmed, findHoliday } from '@/features/jobs/domain/holidays';
import { getYear } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';

import { getWorkedMinutes } from '../workedTime';
import type { JobQuestion, QuestionContext } from './question.types';

/** Asks once per year with unconfirmed holidays, with what its longest shift would gain as one. */
export function listHolidayQuestions({
  job,
  shifts,
  calculateChangeCents,
}: QuestionContext): JobQuestion[] {
  const candidates = shifts
    .filter(({ date }) => !areHolidaysConfirmed(job, date) && !findHoliday(job, date))
    .sort((first, second) => getWorkedMinutes(job, second) - getWorkedMinutes(job, first));
  return [...groupBy(candidates, ({ date }) => getYear(date)).values()]
    .flatMap((yearShifts) => yearShifts.slice(0, 1))
    .map(({ date }) => ({
      kind: 'holidays',
      date,
      amountCents: Math.abs(calculateChangeCents({ ...job, holidays: [...job.holidays, date] })),
    }));
}
