import {
  addDays,
  type CalendarDate,
  type CalendarMonth,
  getMonthRange,
  getWeekRange,
  listDates,
} from '@/utils/calendarDate';

/** Lists the whole weeks that overlap `month`, each as seven dates. */
export function listCalendarWeeks(month: CalendarMonth, firstWeekday: number): CalendarDate[][] {
  const { start, end } = getMonthRange(month);
  const weeks: CalendarDate[][] = [];
  for (let date = getWeekRange(start, firstWeekday).start; date <= end; date = addDays(date, 7)) {
    weeks.push(listDates(getWeekRange(date, firstWeekday)));
  }
  return weeks;
}
