import { getHistoryLocalTime } from '@/features/shifts/application/editHistoryText';
import { getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import type { ClockTime, Shift } from '@/features/shifts/domain/shift.types';
import type { Formatter } from '@/i18n/locale';
import { joinParts } from '@/utils/text';

import type { ReportContext } from '../report.types';

/** Formats `interval` as the workplace's clock showed it during the shift `time`. */
export function formatInterval(
  formatter: Formatter,
  time: ClockTime,
  interval: Pick<ClockTime, 'startMs' | 'endMs'>,
): string {
  return formatter.formatTimeRange(
    getShiftLocalTime(time, interval.startMs).minuteOfDay,
    getShiftLocalTime(time, interval.endMs).minuteOfDay,
  );
}

export function formatShiftTimes({ t, formatter }: ReportContext, { time }: Shift): string {
  return time.kind === 'clock' ? formatInterval(formatter, time, time) : t('documents.hoursOnly');
}

/** Identifies a shift on two lines, also among several of one day. */
export function formatShiftLabel(context: ReportContext, shift: Shift): string {
  const date = context.formatter.formatDate(shift.date, 'monthDayYear');
  return joinParts([date, formatShiftTimes(context, shift)], '\n');
}

/** Formats the time at which something was recorded about `shift`. */
export function formatTimestamp(context: ReportContext, shift: Shift, instantMs: number): string {
  const localTime = getHistoryLocalTime(shift, instantMs, context.clock.getTimeZone());
  return context.formatter.formatDateTime(localTime);
}
