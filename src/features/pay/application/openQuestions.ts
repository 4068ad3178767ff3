import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { type CalendarDate, type DateRange, isDateInRange } from '@/utils/calendarDate';

import { calculatePay } from '../domain/calculatePay';
import type { PayRecords } from '../domain/pay.types';
import {
  listMealBreakQuestions,
  listShortBreakQuestions,
} from '../domain/questions/breakQuestions';
import {
  type AverageDay,
  calculateAverageDay,
  listHolidayPayQuestions,
} from '../domain/questions/holidayPayQuestion';
import { listHolidayQuestions } from '../domain/questions/holidayQuestion';
import { listMinimumQuestions } from '../domain/questions/minimumQuestion';
import type {
  OpenQuestion,
  PeriodContext,
  QuestionContext,
} from '../domain/questions/question.types';
import { listRegionQuestions } from '../domain/questions/regionQuestion';
import { listTimeOfDayQuestions, listWorkdayQuestions } from '../domain/questions/timeQuestions';
import { memoizeByRange } from './memoizeByRange';
import { getEarnings, getPayBreakdown, getPayInputs } from './payQueries';

function createPeriodContext(job: Job, records: PayRecords, period: DateRange): PeriodContext {
  return {
    job,
    records,
    period,
    getBreakdown: (range) => getPayBreakdown(job, records, range),
    getNetTipsCents: (range) => getEarnings([job], records, range).netTipsCents,
  };
}

function createQuestionContext(job: Job, records: PayRecords, period: DateRange): QuestionContext {
  const inputs = getPayInputs(job, records, period);
  const requiredShifts = inputs.shifts;
  let grossCents: number | undefined;

  function calculateChangeCents(changedJob: Job, editedShifts: readonly Shift[] = []): number {
    const shifts = requiredShifts.map(
      (shift) => editedShifts.find(({ id }) => id === shift.id) ?? shift,
    );
    grossCents ??= calculatePay(inputs).grossCents;
    return calculatePay({ ...inputs, job: changedJob, shifts }).grossCents - grossCents;
  }

  return {
    ...createPeriodContext(job, records, period),
    shifts: requiredShifts.filter(({ date }) => isDateInRange(date, period)),
    requiredShifts,
    calculateChangeCents,
  };
}

const listPeriodQuestions = memoizeByRange((job, records, period): OpenQuestion[] => {
  const context = createQuestionContext(job, records, period);
  const regionQuestions = listRegionQuestions(context);
  // The region selects the minimum and the holidays, so those questions wait for its answer.
  const legalDataQuestions =
    regionQuestions.length > 0
      ? regionQuestions
      : [...listMinimumQuestions(context), ...listHolidayQuestions(context)];
  return [
    ...legalDataQuestions,
    ...listMealBreakQuestions(context),
    ...listTimeOfDayQuestions(context),
    ...listShortBreakQuestions(context),
    ...listWorkdayQuestions(context),
  ];
});

/** Lists what can change the pay of `period` and that the user has not answered yet. */
export function listOpenQuestions(
  job: Job,
  records: PayRecords,
  period: DateRange,
): OpenQuestion[] {
  return [
    ...listPeriodQuestions(job, records, period),
    // Holiday pay reads earlier weeks, which the cache of `period` does not track.
    ...listHolidayPayQuestions(createPeriodContext(job, records, period)),
  ];
}

/** Returns the calculation behind the holiday pay that is proposed for `date`, if there is one. */
export function findHolidayPay(
  job: Job,
  records: PayRecords,
  date: CalendarDate,
): AverageDay | undefined {
  return calculateAverageDay(createPeriodContext(job, records, { start: date, end: date }), date);
}
