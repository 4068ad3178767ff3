import { calendarDateSchema } from '@/utils/calendarDate';
import { getZonedInstant } from '@/utils/timeZone';

/** EXIF times have no zone, so `text` is read in `timeZone`. Returns undefined for invalid text. */
export function parseExifDateTime(text: string, timeZone: string): number | undefined {
  const match = /^(\d{4}):(\d\d):(\d\d) ([01]\d|2[0-3]):([0-5]\d)/.exec(text);
  if (!match) return undefined;
  const [, year, month, day, hour, minute] = match;
  const date = calendarDateSchema.safeParse(`${year}-${month}-${day}`).data;
  if (!date) return undefined;
  return getZonedInstant({ date, minuteOfDay: Number(hour) * 60 + Number(minute) }, timeZone);
}
