import type { CalendarDate } from '@/utils/calendarDate';
import { countMinutesBetween, MINUTES_PER_DAY, MS_PER_MINUTE } from '@/utils/localTime';
import { getLatestOccurrence, getNextOccurrence } from '@/utils/timeOccurrences';
import { getZonedInstant, listZonedInstants } from '@/utils/timeZone';

import {
  createBreak,
  createClockTime,
  getMinuteOfDay,
  getShiftLocalTime,
  getStartDate,
} from './clockTime';
import type { Break, ClockTime, PunchKey } from './shift.types';

/** A start that moves by at most this much may cross midnight. A larger move keeps the date. */
const MAX_CORRECTION_MINUTES = 120;

/** Returns the first occurrence of `minuteOfDay` in or after the minute of `startMs`. */
function getOccurrenceFrom(minuteOfDay: number, startMs: number, timeZone: string): number {
  return getNextOccurrence(minuteOfDay, startMs - MS_PER_MINUTE, timeZone);
}

/** Returns the same wall-clock times on `date` in `timeZone`. */
export function copyToDate(time: ClockTime, date: CalendarDate, timeZone: string): ClockTime {
  const minuteOfDay = getMinuteOfDay(time, time.startMs);
  const startMs = getZonedInstant({ date, minuteOfDay }, timeZone);
  return createClockTime({
    startMs,
    endMs: getNextOccurrence(getMinuteOfDay(time, time.endMs), startMs, timeZone),
    timeZone,
    breaks: time.breaks.map((shiftBreak) => ({
      ...shiftBreak,
      startMs: getOccurrenceFrom(getMinuteOfDay(time, shiftBreak.startMs), startMs, timeZone),
      endMs: getOccurrenceFrom(getMinuteOfDay(time, shiftBreak.endMs), startMs, timeZone),
    })),
  });
}

export function setStartDate(time: ClockTime, date: CalendarDate): ClockTime {
  return date === getStartDate(time) ? time : copyToDate(time, date, time.timeZone);
}

function resolveStartMs(time: ClockTime, minuteOfDay: number, keepsDate: boolean): number {
  const { startMs, timeZone } = time;
  const correctedMs = [
    getLatestOccurrence(minuteOfDay, startMs, timeZone),
    getNextOccurrence(minuteOfDay, startMs, timeZone),
  ].find(
    (instantMs) =>
      !keepsDate && Math.abs(countMinutesBetween(startMs, instantMs)) <= MAX_CORRECTION_MINUTES,
  );
  return correctedMs ?? getZonedInstant({ date: getStartDate(time), minuteOfDay }, timeZone);
}

/** The end and the breaks keep their instants while those are in the 24 hours after the start. */
export function setStartTime(time: ClockTime, minuteOfDay: number, keepsDate = false): ClockTime {
  if (minuteOfDay === getMinuteOfDay(time, time.startMs)) return time;
  const startMs = resolveStartMs(time, minuteOfDay, keepsDate);

  function resolveInstant(instantMs: number): number {
    const elapsedMinutes = countMinutesBetween(startMs, instantMs);
    return elapsedMinutes >= 0 && elapsedMinutes < MINUTES_PER_DAY
      ? instantMs
      : getOccurrenceFrom(getMinuteOfDay(time, instantMs), startMs, time.timeZone);
  }

  return createClockTime({
    ...time,
    startMs,
    endMs: resolveInstant(time.endMs),
    breaks: time.breaks.map((shiftBreak) => ({
      ...shiftBreak,
      startMs: resolveInstant(shiftBreak.startMs),
      endMs: resolveInstant(shiftBreak.endMs),
    })),
  });
}

/** An end that is not later than the start on the clock falls on the next day. */
export function setEndTime(time: ClockTime, minuteOfDay: number): ClockTime {
  if (minuteOfDay === getMinuteOfDay(time, time.endMs) && time.endMs > time.startMs) return time;
  const endMs = getNextOccurrence(minuteOfDay, time.startMs, time.timeZone);
  return createClockTime({ ...time, endMs });
}

/** Lists the instants that share a punch's wall-clock time: two when clocks went back, or one. */
export function listPunchInstants(time: ClockTime, key: PunchKey): [number, ...number[]] {
  return listZonedInstants(getShiftLocalTime(time, time[key]), time.timeZone);
}

/** `paid` follows the new length, unless the user had changed it from its default. */
function resizeBreak({ startMs, endMs, paid }: Break, newStartMs: number, newEndMs: number): Break {
  const resizedBreak = createBreak(newStartMs, newEndMs);
  return paid === createBreak(startMs, endMs).paid ? resizedBreak : { ...resizedBreak, paid };
}

/** The end stays, unless the start passes it. The break then moves and keeps its length. */
export function setBreakStart(time: ClockTime, shiftBreak: Break, minuteOfDay: number): Break {
  if (minuteOfDay === getMinuteOfDay(time, shiftBreak.startMs)) return shiftBreak;
  const startMs = getShiftInstant(time, minuteOfDay);
  if (startMs < shiftBreak.endMs) return resizeBreak(shiftBreak, startMs, shiftBreak.endMs);
  return moveBreak(time, shiftBreak, minuteOfDay);
}

export function moveBreak(time: ClockTime, shiftBreak: Break, minuteOfDay: number): Break {
  const startMs = getShiftInstant(time, minuteOfDay);
  const lengthMinutes = countMinutesBetween(shiftBreak.startMs, shiftBreak.endMs);
  return { ...shiftBreak, startMs, endMs: startMs + lengthMinutes * MS_PER_MINUTE };
}

export function setBreakEnd(time: ClockTime, shiftBreak: Break, minuteOfDay: number): Break {
  const { startMs, endMs } = shiftBreak;
  if (minuteOfDay === getMinuteOfDay(time, endMs)) return shiftBreak;
  return resizeBreak(shiftBreak, startMs, getNextOccurrence(minuteOfDay, startMs, time.timeZone));
}

/** Returns the first instant of the shift at which its clock shows `minuteOfDay`. */
export function getShiftInstant(time: ClockTime, minuteOfDay: number): number {
  return getOccurrenceFrom(minuteOfDay, time.startMs, time.timeZone);
}

export function setBreaks(time: ClockTime, breaks: readonly Break[]): ClockTime {
  return { ...time, breaks: [...breaks].sort((first, second) => first.startMs - second.startMs) };
}
