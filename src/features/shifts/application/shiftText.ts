import type { Formatter } from '@/i18n/locale';

import { getShiftLocalTime } from '../domain/clockTime';
import type { ShiftTime } from '../domain/shift.types';

/** Returns "3:00 – 11:00 PM", or undefined for a shift with no clock times. */
export function formatClockTimes(time: ShiftTime, formatter: Formatter): string | undefined {
  if (time.kind !== 'clock') return undefined;
  return formatter.formatTimeRange(
    getShiftLocalTime(time, time.startMs).minuteOfDay,
    getShiftLocalTime(time, time.endMs).minuteOfDay,
  );
}
