import { type Holiday, listPublicHolidays } from '@/features/regions/domain/publicHolidays';
import type { Region } from '@/features/regions/domain/region.types';
import { type CalendarDate, getYear } from '@/utils/calendarDate';

import type { Job } from './job.types';

/** What the user has changed in the bundled holidays. */
export type HolidayEdits = Pick<Job, 'holidays' | 'specialHolidays' | 'removedHolidays'>;
export type AddedHolidayList = 'holidays' | 'specialHolidays';

export interface HolidayChoice extends Holiday {
  isBundled: boolean;
  isEnabled: boolean;
}

/** Returns the holidays that count, by date. A regular holiday replaces a special one. */
export function resolveHolidays(region: Region, edits: HolidayEdits): Map<CalendarDate, Holiday> {
  const bundled = listPublicHolidays(region).filter(
    ({ date }) => !edits.removedHolidays.includes(date),
  );
  const listHolidays = (kind: Holiday['kind'], addedDates: CalendarDate[]): Holiday[] => [
    ...bundled.filter((holiday) => holiday.kind === kind),
    ...addedDates.map((date) => ({ date, kind, startMinute: 0 })),
  ];
  const holidays = [
    ...listHolidays('special', edits.specialHolidays),
    ...listHolidays('regular', edits.holidays),
  ];
  return new Map(holidays.map((holiday) => [holiday.date, holiday]));
}

/** Lists the bundled and the added dates of `year`, oldest first. */
export function listHolidayChoices(
  region: Region,
  edits: HolidayEdits,
  year: number,
): HolidayChoice[] {
  const enabled = resolveHolidays(region, edits);
  const bundled = new Map(listPublicHolidays(region).map((holiday) => [holiday.date, holiday]));
  return [...new Map([...bundled, ...enabled]).values()]
    .filter(({ date }) => getYear(date) === year)
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .map((holiday) => ({
      ...holiday,
      isBundled: bundled.has(holiday.date),
      isEnabled: enabled.has(holiday.date),
    }));
}

function includeDate(dates: readonly CalendarDate[], date: CalendarDate): CalendarDate[] {
  return [...new Set([...dates, date])].sort();
}

function excludeDate(dates: readonly CalendarDate[], date: CalendarDate): CalendarDate[] {
  return dates.filter((otherDate) => otherDate !== date);
}

export function addHoliday(
  edits: HolidayEdits,
  list: AddedHolidayList,
  date: CalendarDate,
): HolidayEdits {
  return { ...edits, [list]: includeDate(edits[list], date) };
}

/** Turns on a bundled holiday. */
export function enableHoliday(edits: HolidayEdits, { date, kind }: Holiday): HolidayEdits {
  return kind === 'substitute'
    ? addHoliday(edits, 'holidays', date)
    : { ...edits, removedHolidays: excludeDate(edits.removedHolidays, date) };
}

/** Turns off a bundled holiday, or deletes an added one. */
export function removeHoliday(
  edits: HolidayEdits,
  { date, isBundled }: HolidayChoice,
): HolidayEdits {
  return {
    holidays: excludeDate(edits.holidays, date),
    specialHolidays: excludeDate(edits.specialHolidays, date),
    removedHolidays: isBundled ? includeDate(edits.removedHolidays, date) : edits.removedHolidays,
  };
}
