import { getZonedInstant } from '@/utils/timeZone';

export const TEST_TIME_ZONE = 'America/New_York';

/** Converts `HH:mm` to minutes since midnight. */
export function parseMinuteOfDay(text) {
  const [hour, minute] = text.split(':').map(Number);
  return hour * 60 + minute;
}

/** Converts a wall-clock `YYYY-MM-DD HH:mm` in `timeZone` to epoch milliseconds. */
export function parseInstant(text, timeZone = TEST_TIME_ZONE) {
  const [date, time] = text.split(' ');
  return getZonedInstant({ date, minuteOfDay: parseMinuteOfDay(time) }, timeZone);
}
