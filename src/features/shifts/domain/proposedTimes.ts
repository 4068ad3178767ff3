import { createBreak } from '@/features/clock/domain/runningShift';
import { addDays, type CalendarDate } from '@/utils/calendarDate';
import { countMinutesBetween, MS_PER_MINUTE } from '@/utils/localTime';
import { getZonedInstant, getZonedTime } from '@/utils/timeZone';

import { createClockTime } from './clockTime';
import { copyToDate, getStartDate } from './clockTimeEdits';
import type { Break, ClockTime, ShiftTime } from './shift.types';
import { listShiftsInRange } from './shiftQueries';
import { type ExistingShifts, findTimeError } from './shiftValidation';

const DEFAULT_START_HOUR = 9;
const DEFAULT_SHIFT_MINUTES = 8 * 60;
const SHORT_SHIFT_MINUTES = 4 * 60;
const LATEST_SHORT_SHIFT_HOUR = 20;
const SEARCHED_DAY_COUNT = 45;
const BREAK_MINUTES = 30;
const BREAK_ALIGNMENT_MS = 15 * MS_PER_MINUTE;

interface ProposalContext extends ExistingShifts {
  jobId: string;
  /** The time of the job's latest shift. */
  lastTime: ShiftTime | undefined;
  nowMs: number;
  timeZone: string;
}

export function createDefaultClockTime(
  date: CalendarDate,
  timeZone: string,
  { startHour = DEFAULT_START_HOUR, lengthMinutes = DEFAULT_SHIFT_MINUTES } = {},
): ClockTime {
  const startMs = getZonedInstant({ date, minuteOfDay: startHour * 60 }, timeZone);
  const endMs = startMs + lengthMinutes * MS_PER_MINUTE;
  return createClockTime({ startMs, endMs, timeZone, breaks: [] });
}

/** Repeats the last times on `date`. A shift that is more than half over ends at `nowMs`. */
function repeatLastTime(
  { lastTime, nowMs, timeZone }: ProposalContext,
  date: CalendarDate,
): ClockTime {
  const time =
    lastTime?.kind === 'clock' && countMinutesBetween(lastTime.startMs, lastTime.endMs) > 0
      ? copyToDate(lastTime, date, timeZone)
      : createDefaultClockTime(date, timeZone);
  if (nowMs >= time.endMs || nowMs <= (time.startMs + time.endMs) / 2) return time;

  const endMs = nowMs - (nowMs % MS_PER_MINUTE);
  const breaks = time.breaks.filter((shiftBreak) => shiftBreak.endMs <= endMs);
  return createClockTime({ ...time, endMs, breaks });
}

function isAvailable(context: ProposalContext, time: ClockTime): boolean {
  // An hours-only shift uses only the date of the proposal.
  if (context.lastTime?.kind === 'duration') return true;
  const shift = { id: '', jobId: context.jobId, date: getStartDate(time), time };
  return time.endMs <= context.nowMs && !findTimeError(context, shift);
}

function listTimesOnUnworkedDays(context: ProposalContext, today: CalendarDate): ClockTime[] {
  const range = { start: addDays(today, -SEARCHED_DAY_COUNT), end: today };
  const workedDates = listShiftsInRange(context.shiftsByMonth, range)
    .filter(({ jobId }) => jobId === context.jobId)
    .map(({ date }) => date);
  return Array.from({ length: SEARCHED_DAY_COUNT }, (_, dayCount) => addDays(today, -dayCount))
    .filter((date) => !workedDates.includes(date))
    .map((date) => repeatLastTime(context, date));
}

function listShortTimes(date: CalendarDate, timeZone: string): ClockTime[] {
  return Array.from({ length: LATEST_SHORT_SHIFT_HOUR + 1 }, (_, hourCount) =>
    createDefaultClockTime(date, timeZone, {
      startHour: LATEST_SHORT_SHIFT_HOUR - hourCount,
      lengthMinutes: SHORT_SHIFT_MINUTES,
    }),
  );
}

/**
 * Proposes past times that overlap nothing: the last shift's, on `requestedDate` or else on the
 * latest day without a shift. Where those are taken, it proposes the latest free four hours.
 */
export function proposeClockTime(
  context: ProposalContext,
  requestedDate?: CalendarDate,
): ClockTime {
  const date = requestedDate ?? getZonedTime(context.nowMs, context.timeZone).date;
  const repeatedTime = repeatLastTime(context, date);
  const candidates = requestedDate ? [repeatedTime] : listTimesOnUnworkedDays(context, date);
  return (
    candidates.find((time) => isAvailable(context, time)) ??
    listShortTimes(date, context.timeZone).find((time) => isAvailable(context, time)) ??
    repeatedTime
  );
}

/** Proposes a break halfway between the last break, or the start, and the end of the shift. */
export function proposeBreak(time: ClockTime): Break {
  const earliestMs = time.breaks.at(-1)?.endMs ?? time.startMs;
  const middleMs = (earliestMs + time.endMs) / 2;
  const startMs = Math.max(earliestMs, middleMs - (middleMs % BREAK_ALIGNMENT_MS));
  return createBreak(startMs, startMs + BREAK_MINUTES * MS_PER_MINUTE);
}
