import { getMinuteOfDay, getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import type { ClockTime } from '@/features/shifts/domain/shift.types';
import { formatIsoTime } from '@/utils/localTime';

type TimeColumn =
  'start' | 'end' | 'endDate' | 'unpaidBreaks' | 'paidBreaks' | 'timeZone' | 'utcOffset';

function formatUtcOffset(offsetMinutes: number): string {
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${formatIsoTime(Math.abs(offsetMinutes))}`;
}

/** A time after a clock change carries its own offset, because the row has only the start's. */
function formatTime(time: ClockTime, instantMs: number): string {
  const text = formatIsoTime(getMinuteOfDay(time, instantMs));
  const isAfterChange = instantMs >= (time.offsetChangeMs ?? Infinity);
  return isAfterChange ? `${text} ${formatUtcOffset(time.endOffsetMinutes)}` : text;
}

function formatBreaks(time: ClockTime, isPaid: boolean): string {
  return time.breaks
    .filter(({ paid }) => paid === isPaid)
    .map(({ startMs, endMs }) => `${formatTime(time, startMs)}–${formatTime(time, endMs)}`)
    .join(' | ');
}

/** Formats the unrounded times as the workplace's clock showed them. */
export function formatTimeCells(time: ClockTime): Record<TimeColumn, string> {
  return {
    start: formatTime(time, time.startMs),
    end: formatTime(time, time.endMs),
    endDate: getShiftLocalTime(time, time.endMs).date,
    unpaidBreaks: formatBreaks(time, false),
    paidBreaks: formatBreaks(time, true),
    timeZone: time.timeZone,
    utcOffset: formatUtcOffset(time.startOffsetMinutes),
  };
}
