import { findHoliday } from '@/features/jobs/domain/holidays';
import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms, listTerms } from '@/features/jobs/domain/terms';
import { listJobPremiums } from '@/features/regions/domain/premiums';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import type { Shift } from '@/features/shifts/domain/shift.types';
import type { CalendarDate } from '@/utils/calendarDate';
import { MS_PER_MINUTE, toInstantMs } from '@/utils/localTime';

import { getWorkedMinutes } from '../workedTime';
import type { JobQuestion, QuestionContext, TimeOfDayQuestion } from './question.types';

/** Lists the minutes of `date` at which a part of the day with its own pay begins. */
function listWindowStarts(job: Job, date: CalendarDate): number[] {
  const terms = getTerms(job, date);
  const ruleSet = getRuleSet(terms.ruleSetId);
  const holiday = findHoliday(job, date);
  const windows = [
    terms.nightDifferential,
    terms.weekendDifferential,
    holiday && terms.holidayDifferential,
    holiday && { startMinute: holiday.startMinute, endMinute: 0 },
    ruleSet.overtime.nightWorkday?.window,
    ...[...listJobPremiums(ruleSet, terms), ...(ruleSet.allowances ?? [])].map(
      ({ window }) => window,
    ),
  ];
  return windows.flatMap((window) =>
    window && window.startMinute !== window.endMinute ? window.startMinute : [],
  );
}

function addClockTimes(job: Job, shift: Shift, minuteOfDay: number): Shift {
  const startMs = toInstantMs({ date: shift.date, minuteOfDay }, 0);
  return {
    ...shift,
    time: {
      kind: 'clock',
      startMs,
      endMs: startMs + getWorkedMinutes(job, shift) * MS_PER_MINUTE,
      timeZone: 'UTC',
      startOffsetMinutes: 0,
      endOffsetMinutes: 0,
      // An unpaid break, even an empty one, stops the automatic meal break from removing time.
      breaks: [{ startMs, endMs: startMs, paid: false }],
    },
  };
}

/** Asks about hours-only shifts, with the most that they gain from the start of any window. */
export function listTimeOfDayQuestions(context: QuestionContext): TimeOfDayQuestion[] {
  const { job, calculateChangeCents } = context;
  const shifts = context.shifts.filter(
    ({ date, time, answeredQuestions }) =>
      time.kind === 'duration' &&
      !answeredQuestions?.includes('timeOfDay') &&
      listWindowStarts(job, date).length > 0,
  );
  const startMinutes = new Set(shifts.flatMap(({ date }) => listWindowStarts(job, date)));
  const changes = [...startMinutes].map((startMinute) =>
    calculateChangeCents(
      job,
      shifts.map((shift) => addClockTimes(job, shift, startMinute)),
    ),
  );
  const amountCents = Math.max(0, ...changes);
  return amountCents > 0 ? [{ kind: 'timeOfDay', shifts, amountCents }] : [];
}

/** Starts the workday at midnight on every date on which `job` has no fixed workday. */
export function applyMidnightWorkday(job: Job): Job {
  const [firstTerms, ...changes] = job.terms;
  return {
    ...job,
    terms: [
      { ...firstTerms, workdayStartMinute: firstTerms.workdayStartMinute ?? 0 },
      ...changes.map((change) => {
        if (!change.removedTerms?.includes('workdayStartMinute')) return change;
        const removedTerms = change.removedTerms.filter((name) => name !== 'workdayStartMinute');
        return { ...change, removedTerms, workdayStartMinute: 0 };
      }),
    ],
  };
}

export function confirmWorkday(job: Job): Job {
  return { ...job, isWorkdayConfirmed: true };
}

function isOvernight({ date, time }: Shift): boolean {
  return time.kind === 'clock' && getShiftLocalTime(time, time.endMs).date > date;
}

export function listWorkdayQuestions(context: QuestionContext): JobQuestion[] {
  const { job, period, requiredShifts, calculateChangeCents } = context;
  const hasFixedWorkday = listTerms(job, period).every(
    (terms) => terms.workdayStartMinute !== undefined,
  );
  if (job.isWorkdayConfirmed || hasFixedWorkday || !requiredShifts.some(isOvernight)) return [];

  const amountCents = calculateChangeCents(applyMidnightWorkday(job));
  return amountCents === 0 ? [] : [{ kind: 'workday', date: period.start, amountCents }];
}
