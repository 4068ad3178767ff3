import type { Formatter } from '@/i18n/locale';

import { getMinuteOfDay } from '../domain/clockTime';
import type { ClockTime, ShiftTime, TimeInterval } from '../domain/shift.types';

/** Formats `interval` as the workplace's clock showed it during the shift `time`. */
export function formatInterval(
  time: ClockTime,
  { startMs, endMs }: TimeInterval,
  formatter: Formatter,
): string {
  return formatter.formatTimeRange(getMinuteOfDay(time, startMs), getMinuteOfDay(time, endMs));
}

/** Returns "3:00 – 11:00 PM", or undefined for a shift with no clock times. */
export function formatClockTimes(time: ShiftTime, formatter: Formatter): string | undefined {
  return time.kind === 'clock' ? formatInterval(time, time, formatter) : undefined;
}
