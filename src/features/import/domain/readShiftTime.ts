import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import type { ShiftTime } from '@/features/shifts/domain/shift.types';
import { MAX_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import type { CalendarDate } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { isBlankCell } from './cellText';
import { catchRowError, ImportRowError } from './importErrors';
import {
  parseBreakLengthCell,
  parseHoursAndMinutesCell,
  parseHoursCell,
  parseMinutesCell,
} from './numberCells';
import { readClockTime, readDate, readUnpaidIntervals } from './readClockTime';
import type { RowReader } from './rowReader';
import { parseTimeCell, type TimeCell, type TimeCellInterval } from './timeCells';

/** Hours written with one decimal differ from the clock times by up to this much. */
const TOLERANCE_MINUTES = 3;
const HOURS_PER_DAY = 24;
const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;
const NO_ROUNDING = { roundingMinutes: 0, roundingMode: 'nearest' } as const;

function readStatedMinutes(row: RowReader): number | undefined {
  const parseHours =
    row.conventions.hoursFraction === 'minutes' ? parseHoursAndMinutesCell : parseHoursCell;
  const hoursAsMinutes = row.readValue('hours', parseHours, 'invalidHours');
  const minutes = row.readValue('minutes', parseMinutesCell, 'invalidValue');
  // Beside whole hours, minutes under 60 are the remainder. Otherwise they repeat the hours.
  const isRemainder = (hoursAsMinutes ?? 0) % 60 === 0 && minutes !== undefined && minutes < 60;
  const totalMinutes = isRemainder ? (hoursAsMinutes ?? 0) + minutes : (hoursAsMinutes ?? minutes);
  if (totalMinutes !== undefined && totalMinutes > MAX_SHIFT_MINUTES) {
    throw row.createError('invalidHours', hoursAsMinutes === undefined ? 'minutes' : 'hours');
  }
  return totalMinutes;
}

/** Returns the length of the unpaid breaks that have no clock times. */
function readBreakMinutes(row: RowReader): number {
  if (readUnpaidIntervals(row).length > 0) return 0;
  return (
    row.readValue('breakMinutes', parseMinutesCell, 'invalidValue') ??
    row.readValue('unpaidBreaks', parseBreakLengthCell, 'invalidValue') ??
    0
  );
}

/** Returns the length of `interval` on a 12-hour clock: 5:00 to 1:00 is 8 hours. */
function countHalfDayMinutes({ start, end }: TimeCellInterval): number {
  const minutes = (end.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_HALF_DAY;
  return minutes || MINUTES_PER_HALF_DAY;
}

function lacksDayPeriod({ clock }: TimeCell): boolean {
  return clock === 'unknown' || clock === 'zeroPadded';
}

function subtractBreaks(minutes: number, breakMinutes: number): ShiftTime {
  if (breakMinutes >= minutes) throw new ImportRowError('invalidBreak');
  return { kind: 'duration', workedMinutes: minutes - breakMinutes };
}

/** Gives hours alone where clock times would need a guess: AM or PM, or when a break was taken. */
function readStartAndEnd(
  row: RowReader,
  date: CalendarDate,
  timeZone: string,
): ShiftTime | undefined {
  const start = row.readValue('start', parseTimeCell, 'invalidTime');
  // With the columns In, Out, In, Out, a day without a break ends at the first Out.
  const hasOnePair = isBlankCell(row.getText('end')) && isBlankCell(row.getText('breakEnd'));
  const end = row.readValue(hasOnePair ? 'breakStart' : 'end', parseTimeCell, 'invalidTime');
  if (!start || !end) return undefined;

  const breakMinutes = readBreakMinutes(row);
  if (!row.conventions.uses24HourClock && [start, end].some(lacksDayPeriod)) {
    const intervalMinutes = sumBy(readUnpaidIntervals(row), countHalfDayMinutes);
    return subtractBreaks(countHalfDayMinutes({ start, end }), breakMinutes + intervalMinutes);
  }
  const isPlaceholder = start.minuteOfDay === end.minuteOfDay && !readDate(row, 'end', 'endDate');
  if (isPlaceholder) return undefined;
  const time = readClockTime(row, date, { start, end }, timeZone);
  return breakMinutes > 0
    ? subtractBreaks(getWorkedMinutes(NO_ROUNDING, time), breakMinutes)
    : time;
}

/** Hours win over clock times that disagree or are unreadable. Returns undefined with neither. */
export function readShiftTime(
  row: RowReader,
  job: Job,
  date: CalendarDate,
  timeZone: string,
): ShiftTime | undefined {
  const workedMinutes = readStatedMinutes(row);
  if (workedMinutes === undefined) return readStartAndEnd(row, date, timeZone);

  const duration: ShiftTime = { kind: 'duration', workedMinutes };
  const time = catchRowError(() => readStartAndEnd(row, date, timeZone));
  if (time instanceof ImportRowError || !time) return duration;
  // A spreadsheet's unformatted end less start is in days: 0.25 is 6 hours.
  const isInDays =
    Math.abs(getWorkedMinutes(NO_ROUNDING, time) / HOURS_PER_DAY - workedMinutes) < 1;
  if (isInDays && workedMinutes > 0) return time;
  if (time.kind !== 'clock') return duration;
  // Shiftjar's export has exact times, and hours that the job's settings derive from them.
  if (row.getText('utcOffset')) return time;
  const isConsistent = [NO_ROUNDING, job].some(
    (settings) => Math.abs(getWorkedMinutes(settings, time) - workedMinutes) <= TOLERANCE_MINUTES,
  );
  return isConsistent ? time : duration;
}
