import { MAX_REMINDER_COUNT } from '@/features/clock/domain/notifier.types';
import { getLocalStart } from '@/features/clock/domain/runningShift';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday, MAX_PAYDAY_OFFSET_DAYS } from '@/features/jobs/domain/payday';
import { getNextPayPeriod, getPayPeriod } from '@/features/jobs/domain/payPeriod';
import type { ReminderSettings } from '@/features/settings/domain/settings.types';
import type { RunningShift, Shift } from '@/features/shifts/domain/shift.types';
import { listShiftsInRange } from '@/features/shifts/domain/shiftQueries';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  getWeekday,
  listDates,
} from '@/utils/calendarDate';
import { getZonedInstant, getZonedTime } from '@/utils/timeZone';

import type { Reminder } from './reminder.types';

/** A repeating notification cannot skip a day, so each reminder is scheduled on its own. */
const SCHEDULED_DAY_COUNT = 56;
const NIGHT_END_MINUTE_OF_DAY = 6 * 60;
export const PAYDAY_MINUTE_OF_DAY = 12 * 60;

interface ReminderInputs {
  settings: ReminderSettings;
  /** The jobs whose pay the user can check. */
  payJobs: readonly Job[];
  shiftsByMonth: ShiftsByMonth;
  runningShift: RunningShift | null;
  /** The periods that the user has already checked. */
  stubs: readonly { jobId: string; periodStart: CalendarDate }[];
  nowMs: number;
  timeZone: string;
}

/** A tips reminder at such a time is for the shift that started the day before. */
export function isAfterMidnight(minuteOfDay: number): boolean {
  return minuteOfDay < NIGHT_END_MINUTE_OF_DAY;
}

/** Also true when the user said that the shift had no tips. */
export function hasLoggedTips(shift: Shift): boolean {
  return shift.tipsEnteredAtMs !== undefined || shift.cashTipsCents + shift.cardTipsCents > 0;
}

function listTipsReminders(
  { settings, shiftsByMonth, runningShift, timeZone }: ReminderInputs,
  range: DateRange,
): Reminder[] {
  const { tipsWeekdays, tipsMinuteOfDay: minuteOfDay } = settings;
  const loggedDates = listShiftsInRange(shiftsByMonth, range)
    .filter(hasLoggedTips)
    .map(({ date }) => date);
  if (runningShift?.tips?.length) loggedDates.push(getLocalStart(runningShift).date);
  return listDates(range)
    .filter((date) => tipsWeekdays.includes(getWeekday(date)) && !loggedDates.includes(date))
    .map((date) => {
      const fireDate = isAfterMidnight(minuteOfDay) ? addDays(date, 1) : date;
      return {
        fireAtMs: getZonedInstant({ date: fireDate, minuteOfDay }, timeZone),
        subject: { kind: 'tips', date },
      };
    });
}

/** Lists the periods of `job` that can have their payday in `range`. */
function listPayablePeriods(job: Job, range: DateRange): DateRange[] {
  const periods: DateRange[] = [];
  let period = getPayPeriod(job, addDays(range.start, -MAX_PAYDAY_OFFSET_DAYS));
  while (period.start <= range.end) {
    periods.push(period);
    period = getNextPayPeriod(job, period);
  }
  return periods;
}

function listPaydayReminders(
  { stubs, timeZone }: ReminderInputs,
  job: Job,
  range: DateRange,
): Reminder[] {
  const checkedStarts = new Set(
    stubs.filter(({ jobId }) => jobId === job.id).map(({ periodStart }) => periodStart),
  );
  return listPayablePeriods(job, range)
    .filter((period) => !checkedStarts.has(period.start))
    .map((period) => {
      const fireTime = { date: getPayday(job, period), minuteOfDay: PAYDAY_MINUTE_OF_DAY };
      return {
        fireAtMs: getZonedInstant(fireTime, timeZone),
        subject: { kind: 'payday', jobId: job.id, periodStart: period.start },
      };
    });
}

/** Lists the reminders to schedule, soonest first. */
export function listUpcomingReminders(inputs: ReminderInputs): Reminder[] {
  const { settings, payJobs, nowMs, timeZone } = inputs;
  const today = getZonedTime(nowMs, timeZone).date;
  const range = { start: addDays(today, -1), end: addDays(today, SCHEDULED_DAY_COUNT) };
  const tipsReminders = settings.tipsEnabled ? listTipsReminders(inputs, range) : [];
  const paydayReminders = settings.paydayEnabled
    ? payJobs.flatMap((job) => listPaydayReminders(inputs, job, range))
    : [];
  return [...tipsReminders, ...paydayReminders]
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
