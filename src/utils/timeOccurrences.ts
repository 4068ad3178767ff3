import { addDays } from './calendarDate';
import { MS_PER_HOUR } from './localTime';
import { getZonedTime, listZonedInstants } from './timeZone';

function listNearbyOccurrences(
  minuteOfDay: number,
  referenceMs: number,
  timeZone: string,
): number[] {
  const { date } = getZonedTime(referenceMs, timeZone);
  return [-1, 0, 1].flatMap((dayCount) =>
    listZonedInstants({ date: addDays(date, dayCount), minuteOfDay }, timeZone),
  );
}

/** Returns the last instant up to `referenceMs` at which clocks in `timeZone` showed `minuteOfDay`. */
export function getLatestOccurrence(
  minuteOfDay: number,
  referenceMs: number,
  timeZone: string,
): number {
  const occurrences = listNearbyOccurrences(minuteOfDay, referenceMs, timeZone);
  return Math.max(...occurrences.filter((instantMs) => instantMs <= referenceMs));
}

/** Returns the first instant after `referenceMs` at which clocks in `timeZone` show `minuteOfDay`. */
export function getNextOccurrence(
  minuteOfDay: number,
  referenceMs: number,
  timeZone: string,
): number {
  const occurrences = listNearbyOccurrences(minuteOfDay, referenceMs, timeZone);
  return Math.min(...occurrences.filter((instantMs) => instantMs > referenceMs));
}

/** Returns the occurrence of `minuteOfDay` within 12 hours of `referenceMs`, before or after. */
export function getNearestOccurrence(
  minuteOfDay: number,
  referenceMs: number,
  timeZone: string,
): number {
  return getLatestOccurrence(minuteOfDay, referenceMs + 12 * MS_PER_HOUR, timeZone);
}
