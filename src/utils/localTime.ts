import { z } from 'zod';

import { type CalendarDate, fromEpochDay, MS_PER_DAY, toEpochDay } from './calendarDate';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = 1440;

/** Milliseconds since 1970-01-01T00:00Z. */
export const instantSchema = z.int();
/** Minutes since local midnight. */
export const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);
/** Minutes that a local clock is ahead of UTC: -300 for New York in winter. */
export const utcOffsetSchema = z.int().gt(-MINUTES_PER_DAY).lt(MINUTES_PER_DAY);

/** A wall-clock reading with no time zone. */
export interface LocalTime {
  date: CalendarDate;
  minuteOfDay: number;
}

export function toEpochMinute(instantMs: number): number {
  return Math.floor(instantMs / MS_PER_MINUTE);
}

export function toLocalTime(instantMs: number, offsetMinutes: number): LocalTime {
  const localMinute = toEpochMinute(instantMs) + offsetMinutes;
  const epochDay = Math.floor(localMinute / MINUTES_PER_DAY);
  return { date: fromEpochDay(epochDay), minuteOfDay: localMinute - epochDay * MINUTES_PER_DAY };
}

export function toInstantMs({ date, minuteOfDay }: LocalTime, offsetMinutes: number): number {
  return toEpochDay(date) * MS_PER_DAY + (minuteOfDay - offsetMinutes) * MS_PER_MINUTE;
}

/** Counts minutes as a time clock does: the seconds of both instants are dropped first. */
export function countMinutesBetween(startMs: number, endMs: number): number {
  return toEpochMinute(endMs) - toEpochMinute(startMs);
}

/** Returns `minuteOfDay` as `HH:mm`, whatever the locale. */
export function formatIsoTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}
