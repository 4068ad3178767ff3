import {
  addMonths,
  type CalendarDate,
  type DateRange,
  getMonth,
  getMonthRange,
  getYear,
  getYearRange,
} from '@/utils/calendarDate';

export interface RangePreset {
  name: 'shortStubs' | 'thisMonth' | 'lastMonth' | 'thisYear' | 'lastYear' | 'allTime';
  range: DateRange;
}

/** `shiftDates` are the days of all shifts that the report could cover, oldest first. */
export function listRangePresets(
  today: CalendarDate,
  shiftDates: readonly CalendarDate[],
): [RangePreset, ...RangePreset[]] {
  return [
    { name: 'thisMonth', range: getMonthRange(getMonth(today)) },
    { name: 'lastMonth', range: getMonthRange(addMonths(getMonth(today), -1)) },
    { name: 'thisYear', range: { start: getYearRange(getYear(today)).start, end: today } },
    { name: 'lastYear', range: getYearRange(getYear(today) - 1) },
    { name: 'allTime', range: { start: shiftDates[0] ?? today, end: shiftDates.at(-1) ?? today } },
  ];
}
