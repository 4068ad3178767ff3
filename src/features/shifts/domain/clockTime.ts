import type { CalendarDate } from '@/utils/calendarDate';
import {
  countMinutesBetween,
  type LocalTime,
  MS_PER_MINUTE,
  toEpochMinute,
  toLocalTime,
} from '@/utils/localTime';
import { getUtcOffsetMinutes } from '@/utils/timeZone';

import type { Break, ClockTime } from './shift.types';
import { SHORT_BREAK_MINUTES } from './shiftLimits';

type ClockInterval = Pick<ClockTime, 'startMs' | 'endMs' | 'timeZone' | 'breaks'>;

/** Finds, by bisection, the first minute of `interval` that has `endOffsetMinutes`. */
function findOffsetChangeMs(interval: ClockInterval, endOffsetMinutes: number): number {
  let minuteBefore = toEpochMinute(interval.startMs);
  let minuteAfter = toEpochMinute(interval.endMs);
  while (minuteAfter - minuteBefore > 1) {
    const middleMinute = Math.floor((minuteBefore + minuteAfter) / 2);
    const offsetMinutes = getUtcOffsetMinutes(middleMinute * MS_PER_MINUTE, interval.timeZone);
    if (offsetMinutes === endOffsetMinutes) minuteAfter = middleMinute;
    else minuteBefore = middleMinute;
  }
  return minuteAfter * MS_PER_MINUTE;
}

/** Resolves the UTC offsets of `interval` once, so that no later calculation needs its zone. */
export function createClockTime(interval: ClockInterval): ClockTime {
  const { startMs, endMs, timeZone, breaks } = interval;
  const startOffsetMinutes = getUtcOffsetMinutes(startMs, timeZone);
  const endOffsetMinutes = getUtcOffsetMinutes(endMs, timeZone);
  const time: ClockTime = {
    kind: 'clock',
    startMs,
    endMs,
    timeZone,
    startOffsetMinutes,
    endOffsetMinutes,
    breaks,
  };
  if (startOffsetMinutes === endOffsetMinutes) return time;
  return { ...time, offsetChangeMs: findOffsetChangeMs(interval, endOffsetMinutes) };
}

/** Returns what the workplace's clock showed at `instantMs`, wherever the phone is now. */
export function getShiftLocalTime(time: ClockTime, instantMs: number): LocalTime {
  const isAfterChange = time.offsetChangeMs !== undefined && instantMs >= time.offsetChangeMs;
  return toLocalTime(instantMs, isAfterChange ? time.endOffsetMinutes : time.startOffsetMinutes);
}

export function getMinuteOfDay(time: ClockTime, instantMs: number): number {
  return getShiftLocalTime(time, instantMs).minuteOfDay;
}

export function getStartDate(time: ClockTime): CalendarDate {
  return getShiftLocalTime(time, time.startMs).date;
}

/** Creates a break that is paid if it is short. */
export function createBreak(startMs: number, endMs: number): Break {
  return { startMs, endMs, paid: countMinutesBetween(startMs, endMs) <= SHORT_BREAK_MINUTES };
}
