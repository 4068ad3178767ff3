import { z } from 'zod';

/** A calendar day with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;
/** A calendar month, as `YYYY-MM`. */
export type CalendarMonth = string;
/** Both `start` and `end` are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const calendarDateSchema = z.iso.date();
export const calendarMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns `end` minus `start`, in days. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getEpochDayWeekday(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return getEpochDayWeekday(toEpochDay(date));
}

/** Lists the seven weekdays from `firstWeekday`. 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

export function getWeekRange(date: CalendarDate, firstWeekday: number): DateRange {
  const start = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { start, end: addDays(start, 6) };
}

export function getYear(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const monthIndex = getYear(month) * 12 + Number(month.slice(5)) - 1 + monthCount;
  const year = String(Math.floor(monthIndex / 12)).padStart(4, '0');
  return `${year}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

export function getMonthRange(month: CalendarMonth): DateRange {
  // Day 0 of the next month is the last day of this one.
  const dayCount = new Date(Date.UTC(getYear(month), Number(month.slice(5)), 0)).getUTCDate();
  return { start: `${month}-01`, end: `${month}-${dayCount}` };
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** Returns `dayOfMonth` in `month`, or the month's last day when the month is shorter. */
export function getClampedDate(month: CalendarMonth, dayOfMonth: number): CalendarDate {
  const lastDayOfMonth = getDayOfMonth(getMonthRange(month).end);
  return `${month}-${String(Math.min(dayOfMonth, lastDayOfMonth)).padStart(2, '0')}`;
}

/** Lists every date of `range`, oldest first. */
export function listDates({ start, end }: DateRange): CalendarDate[] {
  const length = countDaysBetween(start, end) + 1;
  return Array.from({ length }, (_, index) => addDays(start, index));
}

/** Lists every month that `range` touches, oldest first. */
export function listMonths(range: DateRange): CalendarMonth[] {
  const months: CalendarMonth[] = [];
  const lastMonth = getMonth(range.end);
  for (let month = getMonth(range.start); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.start && date <= range.end;
}

/** Returns those of `months` that overlap `range`. */
export function filterMonthsInRange(
  months: readonly CalendarMonth[],
  range: DateRange,
): CalendarMonth[] {
  const firstMonth = getMonth(range.start);
  const lastMonth = getMonth(range.end);
  return months.filter((month) => month >= firstMonth && month <= lastMonth);
}

interface DatedRow {
  effectiveFrom?: CalendarDate;
}

/** Orders rows oldest first. A row with no date comes before the others. */
export function compareEffectiveDates(
  { effectiveFrom: first = '' }: DatedRow,
  { effectiveFrom: second = '' }: DatedRow,
): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Lists the part of `range` in each of its months, oldest first. */
export function splitRangeByMonth(range: DateRange): DateRange[] {
  return listMonths(range)
    .map(getMonthRange)
    .map(({ start, end }) => ({
      start: start < range.start ? range.start : start,
      end: end > range.end ? range.end : end,
    }));
}
