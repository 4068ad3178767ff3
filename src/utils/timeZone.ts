import { MS_PER_DAY } from './calendarDate';
import { countMinutesBetween, type LocalTime, toInstantMs, toLocalTime } from './localTime';
import { memoizeByKey } from './memoize';

const MS_PER_WEEK = 7 * MS_PER_DAY;
/** A phone with no named zone reports `GMT+05:30` or `GMT+0530`, and Intl rejects both. */
const FIXED_ZONE_PATTERN = /^GMT([+-])(0\d|1[0-4]):?([0-5]\d)$/;

// This is the only module that asks Intl about a time zone. Constructing a formatter is slow.
const getZoneFormatter = memoizeByKey(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

function parseFixedOffsetMinutes(timeZone: string): number | undefined {
  const [, sign, hours, minutes] = FIXED_ZONE_PATTERN.exec(timeZone) ?? [];
  if (!sign) return undefined;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns `GMT+05:30` for 330. */
export function toFixedTimeZone(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `GMT${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  if (FIXED_ZONE_PATTERN.test(timeZone)) return true;
  try {
    getZoneFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

function queryUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  const fixedOffsetMinutes = parseFixedOffsetMinutes(timeZone);
  if (fixedOffsetMinutes !== undefined) return fixedOffsetMinutes;

  const text = getZoneFormatter(timeZone).format(instantMs);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // iOS can apply the phone's 12-hour setting despite hour12, and some engines print midnight as 24.
  const hourOfDay = (hour % (/[AP]M/i.test(text) ? 12 : 24)) + (/PM/i.test(text) ? 12 : 0);
  return countMinutesBetween(instantMs, Date.UTC(year, month - 1, day, hourOfDay, minute));
}

const getWeekOffsetReader = memoizeByKey((timeZone: string) =>
  memoizeByKey((weekIndex: number) => queryUtcOffsetMinutes(weekIndex * MS_PER_WEEK, timeZone)),
);

/** Intl is slow on Hermes, so only a week that contains a clock change is queried per instant. */
export function getUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  const getWeekOffset = getWeekOffsetReader(timeZone);
  const weekIndex = Math.floor(instantMs / MS_PER_WEEK);
  const offsetMinutes = getWeekOffset(weekIndex);
  const hasClockChange = offsetMinutes !== getWeekOffset(weekIndex + 1);
  return hasClockChange ? queryUtcOffsetMinutes(instantMs, timeZone) : offsetMinutes;
}

export function getZonedTime(instantMs: number, timeZone: string): LocalTime {
  return toLocalTime(instantMs, getUtcOffsetMinutes(instantMs, timeZone));
}

/**
 * Lists the instants at which clocks in `timeZone` show `localTime`, earliest first. A time that a
 * clock change repeats has two. A time that it skips resolves to the same distance past the gap.
 */
export function listZonedInstants(localTime: LocalTime, timeZone: string): [number, ...number[]] {
  const approximateMs = toInstantMs(localTime, 0);
  const offsetBefore = getUtcOffsetMinutes(approximateMs - MS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffsetMinutes(approximateMs + MS_PER_DAY, timeZone);
  const instantBefore = toInstantMs(localTime, offsetBefore);
  if (offsetBefore === offsetAfter) return [instantBefore];

  const instantAfter = toInstantMs(localTime, offsetAfter);
  if (getUtcOffsetMinutes(instantAfter, timeZone) !== offsetAfter) return [instantBefore];
  if (getUtcOffsetMinutes(instantBefore, timeZone) !== offsetBefore) return [instantAfter];
  return [instantBefore, instantAfter];
}

/** Returns the earliest instant at which clocks in `timeZone` show `localTime`. */
export function getZonedInstant(localTime: LocalTime, timeZone: string): number {
  return listZonedInstants(localTime, timeZone)[0];
}
