import { createClockTime } from '@/features/shifts/domain/clockTime';
import type { Break, ClockTime } from '@/features/shifts/domain/shift.types';
import { LONG_SHIFT_MINUTES, MAX_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { addDays, type CalendarDate } from '@/utils/calendarDate';
import { countMinutesBetween, toInstantMs } from '@/utils/localTime';
import { getZonedInstant, isSupportedTimeZone } from '@/utils/timeZone';

import { containsDate, parseDateCell } from './dateCells';
import { ImportRowError } from './importErrors';
import type { ImportField } from './importFields';
import type { BreakCells, Punches } from './readPunches';
import type { RowReader } from './rowReader';
import { parseOffsetCell, type TimeCell } from './timeCells';

/** Reads the date in `timeField`, as in `8/21/26 4:40 PM`, or else the one in `dateField`. */
export function readDate(
  row: RowReader,
  timeField: ImportField,
  dateField: ImportField,
): CalendarDate | undefined {
  const field = containsDate(row.getText(timeField)) ? timeField : dateField;
  const { dateOrder } = row.conventions;
  return row.readValue(field, (text) => parseDateCell(text, dateOrder), 'invalidDate');
}

function parseTimeZone(text: string): string | undefined {
  return isSupportedTimeZone(text) ? text : undefined;
}

/** Places `punches` on `date`, in the row's own time zone or else in `defaultTimeZone`. */
export function readClockTime(
  row: RowReader,
  date: CalendarDate,
  punches: Punches,
  defaultTimeZone: string,
): ClockTime {
  const timeZone = row.readValue('timeZone', parseTimeZone, 'invalidValue') ?? defaultTimeZone;
  const rowOffsetMinutes = row.readValue('utcOffset', parseOffsetCell, 'invalidValue');

  function getInstant(cell: TimeCell, cellDate: CalendarDate): number {
    const localTime = { date: cellDate, minuteOfDay: cell.minuteOfDay };
    const offsetMinutes = cell.offsetMinutes ?? rowOffsetMinutes;
    return offsetMinutes === undefined
      ? getZonedInstant(localTime, timeZone)
      : toInstantMs(localTime, offsetMinutes);
  }

  const startMs = getInstant(punches.start, date);

  function getInstantFromStart(cell: TimeCell): number {
    const instantMs = getInstant(cell, date);
    return instantMs >= startMs ? instantMs : getInstant(cell, addDays(date, 1));
  }

  function toBreak({ start, end, paid }: BreakCells): Break {
    return { startMs: getInstantFromStart(start), endMs: getInstantFromStart(end), paid };
  }

  const endDate = readDate(row, 'end', 'endDate');
  const endMs = endDate ? getInstant(punches.end, endDate) : getInstantFromStart(punches.end);
  // A very long shift that only an assumed midnight explains is more likely a mistyped time.
  const isAssumedOvernight = !endDate && punches.end.minuteOfDay < punches.start.minuteOfDay;
  const maxMinutes = isAssumedOvernight ? LONG_SHIFT_MINUTES : MAX_SHIFT_MINUTES;
  if (endMs < startMs || countMinutesBetween(startMs, endMs) > maxMinutes) {
    throw new ImportRowError('invalidLength');
  }

  const breaks = punches.breaks
    .map(toBreak)
    .sort((first, second) => first.startMs - second.startMs);
  const areBreaksValid = breaks.every(
    (current, index) =>
      current.startMs <= current.endMs && current.endMs <= (breaks[index + 1]?.startMs ?? endMs),
  );
  if (!areBreaksValid) throw new ImportRowError('invalidBreak');
  // A shift that was clocked in and out within one minute must still end after its start.
  return createClockTime({ startMs, endMs: Math.max(endMs, startMs + 1), timeZone, breaks });
}
