import { type CalendarMonth, type DateRange, getMonth } from '@/utils/calendarDate';

/** Returns those of `months` that overlap `range`. */
export function filterMonthsInRange(
  months: readonly CalendarMonth[],
  range: DateRange,
): CalendarMonth[] {
  const firstMonth = getMonth(range.start);
  const lastMonth = getMonth(range.end);
  return months.filter((month) => month >= firstMonth && month <= lastMonth);
}
