import type { DeviceLocale } from '@/core/deviceLocale.types';
import type { Language } from '@/features/settings/domain/settings.types';
import {
  addDays,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
  getMonth,
  getYear,
  MS_PER_DAY,
  toEpochDay,
} from '@/utils/calendarDate';
import { type LocalTime, MS_PER_MINUTE } from '@/utils/localTime';
import { memoizeByKey } from '@/utils/memoize';

const DATE_STYLES = {
  /** 19 */
  day: { day: 'numeric' },
  /** Mar 19 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Mar 19, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Fri, Mar 19 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Fri, Mar 19, 2027 */
  weekdayMonthDayYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Friday, March 19 */
  longWeekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Mar 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  longMonth: { month: 'long' },
  shortMonth: { month: 'short' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** With the default matcher, Android formats a pair such as `fr-US` in the phone's own locale. */
const BASE_OPTIONS: Intl.DateTimeFormatOptions = { localeMatcher: 'lookup', timeZone: 'UTC' };
const NO_BREAK_SPACE = '\u00a0';
const REFERENCE_LEAP_YEAR = '2024';
const REFERENCE_SUNDAY = '2023-01-01';

export interface DateFormatter {
  formatDate(date: CalendarDate, style: DateStyle): string;
  formatMonth(month: CalendarMonth, style?: 'monthYear' | 'longMonth' | 'shortMonth'): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string;
  /** "Mar 14 – 20, 2027". The year is left out when both dates are in the year of `today`. */
  formatDateRange(range: DateRange, today?: CalendarDate): string;
  /** "4:02 PM" or "16:02" */
  formatTime(minuteOfDay: number): string;
  /** "3:00 – 11:00 PM" */
  formatTimeRange(startMinuteOfDay: number, endMinuteOfDay: number): string;
  /** "Mar 19, 2027, 4:02 PM" */
  formatDateTime(localTime: LocalTime, style?: DateStyle): string;
}

/** Dates use the words of `language`, and the order and clock of the phone's region. */
export function createDateFormatter(
  language: Language,
  { regionCode, uses24HourClock }: DeviceLocale,
): DateFormatter {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const getDateFormat = memoizeByKey((style: DateStyle) => {
    const dateFormat = new Intl.DateTimeFormat(locale, { ...BASE_OPTIONS, ...DATE_STYLES[style] });
    return memoizeByKey((date: CalendarDate) => dateFormat.format(toEpochDay(date) * MS_PER_DAY));
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    ...BASE_OPTIONS,
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatTime = memoizeByKey((minuteOfDay: number) =>
    timeFormat.format(minuteOfDay * MS_PER_MINUTE).replaceAll(' ', NO_BREAK_SPACE),
  );

  function formatDate(date: CalendarDate, style: DateStyle): string {
    // These styles are the same in every year, so all years share one year's cache entries.
    const isYearless = style === 'day' || style === 'monthDay';
    return getDateFormat(style)(isYearless ? REFERENCE_LEAP_YEAR + date.slice(4) : date);
  }

  function formatDateRange({ start, end }: DateRange, today?: CalendarDate): string {
    if (getYear(start) !== getYear(end))
      return `${formatDate(start, 'monthDayYear')} – ${formatDate(end, 'monthDayYear')}`;

    const isCurrentYear = today !== undefined && getYear(today) === getYear(end);
    const startText = formatDate(start, 'monthDay');
    const endText = formatDate(end, isCurrentYear ? 'monthDay' : 'monthDayYear');
    if (start === end) return endText;
    if (getMonth(start) === getMonth(end)) {
      const isDayFirst = /^\d/.test(startText);
      if (isDayFirst) return `${formatDate(start, 'day')} – ${endText}`;
      if (isCurrentYear) return `${startText} – ${formatDate(end, 'day')}`;
    }
    return `${startText} – ${endText}`;
  }

  function formatTimeRange(startMinuteOfDay: number, endMinuteOfDay: number): string {
    const startText = formatTime(startMinuteOfDay);
    const endText = formatTime(endMinuteOfDay);
    const dayPeriod = /\D+$/.exec(startText)?.[0] ?? '';
    const sharesDayPeriod = startMinuteOfDay <= endMinuteOfDay && endText.endsWith(dayPeriod);
    return `${sharesDayPeriod ? startText.replace(dayPeriod, '') : startText} – ${endText}`;
  }

  return {
    formatDate,
    formatMonth: (month, style = 'monthYear') => formatDate(`${month}-01`, style),
    formatWeekday: (weekday, width) =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), `${width}Weekday`),
    formatDateRange,
    formatTime,
    formatTimeRange,
    formatDateTime: ({ date, minuteOfDay }, style = 'monthDayYear') =>
      `${formatDate(date, style)}, ${formatTime(minuteOfDay)}`,
  };
}
