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

/** `historyRange` spans all shifts that the report could cover. */
export function listRangePresets(
  today: CalendarDate,
  historyRange: DateRange = { start: today, end: today },
): [RangePreset, ...RangePreset[]] {
  return [
    { name: 'thisMonth', range: getMonthRange(getMonth(today)) },
    { name: 'lastMonth', range: getMonthRange(addMonths(getMonth(today), -1)) },
    { name: 'thisYear', range: { start: getYearRange(getYear(today)).start, end: today } },
    { name: 'lastYear', range: getYearRange(getYear(today) - 1) },
    { name: 'allTime', range: historyRange },
  ];
}
