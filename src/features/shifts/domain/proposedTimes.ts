import { addDays, type CalendarDate, listDates } from '@/utils/calendarDate';
import { countMinutesBetween, MS_PER_MINUTE } from '@/utils/localTime';
import { getZonedInstant, getZonedTime } from '@/utils/timeZone';

import { createBreak, createClockTime, getMinuteOfDay, getStartDate } from './clockTime';
import { copyToDate, moveBreak } from './clockTimeEdits';
import type { Break, ClockTime, ShiftTime } from './shift.types';
import { listJobShifts, listLatestShifts } from './shiftQueries';
import type { ShiftsByMonth } from './shiftsByMonth';
import {
  endsOnUnpaidBreak,
  type ExistingShifts,
  findBreakError,
  findTimeError,
} from './shiftValidation';

const DEFAULT_START_HOUR = 9;
const DEFAULT_SHIFT_MINUTES = 8 * 60;
const SHORT_SHIFT_MINUTES = 4 * 60;
const LATEST_SHORT_SHIFT_HOUR = 20;
const MIN_TEMPLATE_MINUTES = 15;
const SEARCHED_DAY_COUNT = 45;
const USUAL_BREAK_SHIFT_COUNT = 3;
const BREAK_MINUTES = 30;
const BREAK_ALIGNMENT_MS = 15 * MS_PER_MINUTE;

interface ProposalContext extends ExistingShifts {
  jobId: string;
  /** The times of the job's latest shifts, newest first. */
  recentTimes: readonly ShiftTime[];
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

/** Repeats `template` on `date`, with no breaks. A shift that is more than half over ends at `nowMs`. */
function repeatTime(
  { nowMs, timeZone }: ProposalContext,
  template: ClockTime,
  date: CalendarDate,
): ClockTime {
  const time = copyToDate({ ...template, breaks: [] }, date, timeZone);
  if (nowMs >= time.endMs || nowMs <= (time.startMs + time.endMs) / 2) return time;
  const endMs = nowMs - (nowMs % MS_PER_MINUTE);
  return createClockTime({ ...time, endMs });
}

function isTimeAvailable(context: ProposalContext, time: ClockTime): boolean {
  // An hours-only shift uses only the date of the proposal.
  if (context.recentTimes[0]?.kind === 'duration') return true;
  const shift = { id: '', jobId: context.jobId, date: getStartDate(time), time };
  return time.endMs <= context.nowMs && !findTimeError(context, shift);
}

/** Tries each of `templates` on each of `dates`, in order. */
function findAvailableTime(
  context: ProposalContext,
  templates: readonly ClockTime[],
  dates: readonly CalendarDate[],
): ClockTime | undefined {
  for (const date of dates) {
    for (const template of templates) {
      const time = repeatTime(context, template, date);
      if (isTimeAvailable(context, time)) return time;
    }
  }
  return undefined;
}

/** Lists the recent days on which the job has no shift, newest first. */
function listUnworkedDates(context: ProposalContext, today: CalendarDate): CalendarDate[] {
  const range = { start: addDays(today, 1 - SEARCHED_DAY_COUNT), end: today };
  const workedDates = listJobShifts(context.jobId, context.shiftsByMonth, range).map(
    ({ date }) => date,
  );
  return listDates(range)
    .filter((date) => !workedDates.includes(date))
    .reverse();
}

function findShortTime(context: ProposalContext, date: CalendarDate): ClockTime | undefined {
  return Array.from({ length: LATEST_SHORT_SHIFT_HOUR + 1 }, (_, hourCount) =>
    createDefaultClockTime(date, context.timeZone, {
      startHour: LATEST_SHORT_SHIFT_HOUR - hourCount,
      lengthMinutes: SHORT_SHIFT_MINUTES,
    }),
  ).find((time) => isTimeAvailable(context, time));
}

/** Excludes a shift under `MIN_TEMPLATE_MINUTES`, and one whose break was never ended. */
function isUsableTemplate(time: ShiftTime): time is ClockTime {
  return (
    time.kind === 'clock' &&
    countMinutesBetween(time.startMs, time.endMs) >= MIN_TEMPLATE_MINUTES &&
    !endsOnUnpaidBreak(time)
  );
}

function getStartMinute(time: ClockTime): number {
  return getMinuteOfDay(time, time.startMs);
}

/**
 * Proposes past times that overlap no shift. With `requestedDate`, it copies a recent shift to that
 * date. Otherwise it tries the last shift's times on a later date, a second shift on the last shift's
 * date, and an earlier date. The fallback is the latest available `SHORT_SHIFT_MINUTES`.
 */
export function proposeClockTime(
  context: ProposalContext,
  requestedDate?: CalendarDate,
): ClockTime {
  const date = requestedDate ?? getZonedTime(context.nowMs, context.timeZone).date;
  const [lastTime = createDefaultClockTime(date, context.timeZone), ...olderTimes] =
    context.recentTimes.filter(isUsableTemplate);

  function findRepeatedTime(): ClockTime | undefined {
    if (requestedDate) return findAvailableTime(context, [lastTime, ...olderTimes], [date]);
    const unworkedDates = listUnworkedDates(context, date);
    const repeatedTime = findAvailableTime(context, [lastTime], unworkedDates);
    if (repeatedTime && repeatedTime.startMs >= lastTime.startMs) return repeatedTime;
    const laterTimes = olderTimes.filter((time) => getStartMinute(time) > getStartMinute(lastTime));
    return findAvailableTime(context, laterTimes, [getStartDate(lastTime)]) ?? repeatedTime;
  }

  return findRepeatedTime() ?? findShortTime(context, date) ?? repeatTime(context, lastTime, date);
}

/** Proposes a break halfway between the last break, or the start, and the end of the shift. */
export function proposeBreak(time: ClockTime): Break {
  const earliestMs = time.breaks.at(-1)?.endMs ?? time.startMs;
  const middleMs = (earliestMs + time.endMs) / 2;
  const startMs = Math.max(earliestMs, middleMs - (middleMs % BREAK_ALIGNMENT_MS));
  return createBreak(startMs, startMs + BREAK_MINUTES * MS_PER_MINUTE);
}

/** Returns the first break of the job's latest shifts, at the same time in `time`, if it fits. */
export function findUsualBreak(
  shiftsByMonth: ShiftsByMonth,
  jobId: string,
  time: ClockTime,
): Break | undefined {
  return listLatestShifts(shiftsByMonth, USUAL_BREAK_SHIFT_COUNT, (shift) => shift.jobId === jobId)
    .map((shift) => shift.time)
    .filter(isUsableTemplate)
    .flatMap((template) =>
      template.breaks.map((shiftBreak) =>
        moveBreak(time, shiftBreak, getMinuteOfDay(template, shiftBreak.startMs)),
      ),
    )
    .find((shiftBreak) => !findBreakError(time, shiftBreak));
}
