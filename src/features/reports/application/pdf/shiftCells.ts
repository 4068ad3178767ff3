import { formatClockTimes } from '@/features/shifts/application/shiftText';
import { getHistoryLocalTime } from '@/features/shifts/domain/editHistory';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { joinParts } from '@/utils/text';

import type { ReportContext } from '../report.types';

export function formatShiftTimes({ t, formatter }: ReportContext, { time }: Shift): string {
  return formatClockTimes(time, formatter) ?? t('pdf.hoursOnly');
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
