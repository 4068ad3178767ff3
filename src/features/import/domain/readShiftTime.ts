import type { Job } from '@/features/jobs/domain/job.types';
import { getPunchedMinutes, getWorkedMinutes } from '@/features/pay/domain/workedTime';
import type { ShiftTime } from '@/features/shifts/domain/shift.types';
import { MAX_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import type { CalendarDate } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { catchRowError, ImportRowError } from './importErrors';
import {
  parseBreakLengthCell,
  parseHoursAndMinutesCell,
  parseHoursCell,
  parseMinutesCell,
} from './numberCells';
import { readClockTime, readDate } from './readClockTime';
import { type Punches, readPunches } from './readPunches';
import type { RowReader } from './rowReader';
import type { TimeCell, TimeCellInterval } from './timeCells';

/** Hours written with one decimal differ from the clock times by up to this much. */
const TOLERANCE_MINUTES = 3;
const HOURS_PER_DAY = 24;
const MINUTES_PER_HALF_DAY = MINUTES_PER_DAY / 2;
/** Without AM and PM, a shorter shift could also be a double that is 12 hours longer. */
const MIN_UNAMBIGUOUS_MINUTES = 3 * 60;

/** Reads the hours or else the sum of their parts, in minutes. */
function readHours(row: RowReader): number | undefined {
  const parseHours =
    row.conventions.hoursFraction === 'minutes' ? parseHoursAndMinutesCell : parseHoursCell;
  const totalMinutes = row.readValue('hours', parseHours, 'invalidHours');
  if (totalMinutes !== undefined) return totalMinutes;
  const regularMinutes = row.readValue('regularHours', parseHours, 'invalidHours');
  if (regularMinutes === undefined) return undefined;
  return regularMinutes + (row.readValue('overtimeHours', parseHours, 'invalidHours') ?? 0);
}

function readStatedMinutes(row: RowReader): number | undefined {
  const hoursAsMinutes = readHours(row);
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

function calculateHalfDayDuration(punches: Punches, breakMinutes: number): ShiftTime {
  const minutes = countHalfDayMinutes(punches);
  if (minutes < MIN_UNAMBIGUOUS_MINUTES) throw new ImportRowError('missingDayPeriod');
  return subtractBreaks(minutes, breakMinutes + sumBy(punches.unpaidBreaks, countHalfDayMinutes));
}

/** Gives hours alone where clock times would need a guess: AM or PM, or when a break was taken. */
function readStartAndEnd(
  row: RowReader,
  date: CalendarDate,
  timeZone: string,
): ShiftTime | undefined {
  const punches = readPunches(row);
  if (!punches) return undefined;

  const { start, end, unpaidBreaks } = punches;
  const breakMinutes = unpaidBreaks.length > 0 ? 0 : readBreakMinutes(row);
  if (!row.conventions.uses24HourClock && [start, end].some(lacksDayPeriod)) {
    return calculateHalfDayDuration(punches, breakMinutes);
  }
  const isPlaceholder = start.minuteOfDay === end.minuteOfDay && !readDate(row, 'end', 'endDate');
  if (isPlaceholder) return undefined;
  const time = readClockTime(row, date, punches, timeZone);
  return breakMinutes > 0 ? subtractBreaks(getPunchedMinutes(time), breakMinutes) : time;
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
  const punchedMinutes =
    time.kind === 'clock' ? getPunchedMinutes(time) : getWorkedMinutes(job, { time });
  // A spreadsheet's unformatted end less start is in days: 0.25 is 6 hours.
  const isInDays = Math.abs(punchedMinutes / HOURS_PER_DAY - workedMinutes) < 1;
  if (isInDays && workedMinutes > 0) return time;
  if (time.kind !== 'clock') return duration;
  // Shiftjar's export has exact times, and hours that the job's settings derive from them.
  if (row.getText('utcOffset')) return time;
  const isConsistent = [punchedMinutes, getWorkedMinutes(job, { time })].some(
    (minutes) => Math.abs(minutes - workedMinutes) <= TOLERANCE_MINUTES,
  );
  return isConsistent ? time : duration;
}
