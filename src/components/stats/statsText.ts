import type { Earnings } from '@/features/pay/domain/pay.types';
import type {
  BucketUnit,
  PeriodKind,
  StatsPeriod,
  TipRate,
} from '@/features/stats/domain/stats.types';
import type { Formatter, Locale } from '@/i18n/locale';
import {
  type CalendarDate,
  type DateRange,
  getDayOfMonth,
  getMonth,
  getYear,
  isDateInRange,
} from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

/** The text of a figure that has no data. */
export const NO_VALUE_TEXT = '–';

/** Names `range`, which is one `unit` long: "Friday, March 19", "Mar 14 – 20" or "March 2027". */
export function formatPeriodName(
  formatter: Formatter,
  unit: BucketUnit | PeriodKind,
  range: DateRange,
  today: CalendarDate,
): string {
  switch (unit) {
    case 'day':
      return formatter.formatDate(range.start, 'longWeekdayMonthDay');
    case 'week':
      return formatter.formatDateRange(range, today);
    case 'month':
      return formatter.formatMonth(getMonth(range.start));
    case 'year':
      return String(getYear(range.start));
    case 'all':
      return formatter.formatDateRange(range);
  }
}

/**
 * Names one side of the comparison of `period`: its dates while `period` is in progress, and its
 * name afterwards. The text can wrap only after the dash.
 */
export function formatComparedRange(
  formatter: Formatter,
  period: StatsPeriod,
  range: DateRange,
  today: CalendarDate,
): string {
  const text = isDateInRange(today, period.range)
    ? formatter.formatDateRange(range, today)
    : formatPeriodName(formatter, period.kind, range, today);
  return text.replace(/([^–]) /g, '$1\u00a0');
}

/** Returns the short label of a bar: "Fri", "14–20", "Mar" or "2027". */
export function formatBucketLabel(
  formatter: Formatter,
  unit: BucketUnit,
  range: DateRange,
): string {
  switch (unit) {
    case 'day':
      return formatter.formatDate(range.start, 'shortWeekday');
    case 'week':
      return [...new Set([range.start, range.end])].map(getDayOfMonth).join('–');
    case 'month':
      return formatter.formatDate(range.start, 'shortMonth');
    case 'year':
      return String(getYear(range.start));
  }
}

/** Returns text such as "$27.10/h in net tips over 3 shifts". */
export function formatTipRate({ t, formatter }: Locale, rate: TipRate, currency: string): string {
  return t('stats.tipRate', {
    rate: formatter.formatHourlyRate(rate.hourlyCents, currency),
    count: rate.shiftCount,
  });
}

/** Returns text such as "3 shifts · 23 h 30 min". */
export function formatWorkedTime({ t, formatter }: Locale, earnings: Earnings): string {
  return joinParts([
    t('common.shiftCount', { count: earnings.shiftCount }),
    formatter.formatDuration(earnings.workedMinutes),
  ]);
}
