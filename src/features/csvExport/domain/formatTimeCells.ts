import { getMinuteOfDay, getShiftLocalTime } from '@/features/shifts/domain/clockTime';
import type { ClockTime } from '@/features/shifts/domain/shift.types';
import { formatIsoTime } from '@/utils/localTime';

import type { CellFormat, ExportRow } from './exportColumns';

function formatUtcOffset(offsetMinutes: number): string {
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${formatIsoTime(Math.abs(offsetMinutes))}`;
}

/** A time after a clock change carries its own offset, because the row has only the start's. */
export function formatInstant(time: ClockTime, instantMs: number, format: CellFormat): string {
  const text = format.formatTime(getMinuteOfDay(time, instantMs));
  const isAfterChange = instantMs >= (time.offsetChangeMs ?? Infinity);
  return isAfterChange ? `${text} ${formatUtcOffset(time.endOffsetMinutes)}` : text;
}

function formatBreaks(time: ClockTime, isPaid: boolean, format: CellFormat): string {
  return time.breaks
    .filter(({ paid }) => paid === isPaid)
    .map(({ startMs, endMs }) =>
      [startMs, endMs].map((instantMs) => formatInstant(time, instantMs, format)).join('–'),
    )
    .join(' | ');
}

/** Formats the unrounded times as the workplace's clock showed them. */
export function formatTimeCells(time: ClockTime, format: CellFormat): ExportRow {
  return {
    start: formatInstant(time, time.startMs, format),
    end: formatInstant(time, time.endMs, format),
    endDate: getShiftLocalTime(time, time.endMs).date,
    unpaidBreaks: formatBreaks(time, false, format),
    paidBreaks: formatBreaks(time, true, format),
    timeZone: time.timeZone,
    utcOffset: formatUtcOffset(time.startOffsetMinutes),
  };
}
