import type { Job } from '@/features/jobs/domain/job.types';
import { getPunchedMinutes, getWorkedMinutes } from '@/features/pay/domain/workedTime';
import type { ClockTime, ShiftTime } from '@/features/shifts/domain/shift.types';
import { MAX_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import type { CalendarDate } from '@/utils/calendarDate';
import { sumBy } from '@/utils/collections';
import { HOURS_PER_DAY } from '@/utils/localTime';

import type { StatedTime } from './import.types';
import { catchRowError, ImportRowError } from './importErrors';
import type { ImportField } from './importFields';
import {
  parseBreakLengthCell,
  parseHoursAndMinutesCell,
  parseHoursCell,
  parseMinutesCell,
} from './numberCells';
import { readClockTime, readDate } from './readClockTime';
import { countHalfDayMinutes, readPunches } from './readPunches';
import type { RowReader } from './rowReader';
import { lacksDayPeriod } from './timeCells';

/** Hours written with one decimal differ from the clock times by up to this much. */
const TOLERANCE_MINUTES = 3;
/** Without AM and PM, a shorter shift could also be a double that is 12 hours longer. */
const MIN_UNAMBIGUOUS_MINUTES = 3 * 60;

/** Reads the hours or else the sum of their parts, in minutes. */
function readHours(row: RowReader): number | undefined {
  const parseHours =
    row.conventions.hoursFraction === 'minutes' ? parseHoursAndMinutesCell : parseHoursCell;
  const readMinutes = (field: ImportField): number | undefined =>
    row.readValue(field, parseHours, 'invalidHours');
  const totalMinutes = readMinutes('hours');
  if (totalMinutes !== undefined) return totalMinutes;
  const regularMinutes = readMinutes('regularHours');
  if (regularMinutes === undefined) return undefined;
  return (
    regularMinutes + (readMinutes('overtimeHours') ?? 0) + (readMinutes('doubleTimeHours') ?? 0)
  );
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

function subtractBreaks(minutes: number, breakMinutes: number): number {
  if (breakMinutes >= minutes) throw new ImportRowError('invalidBreak');
  return minutes - breakMinutes;
}

/** Gives `statedMinutes` where clock times would need a guess: AM or PM, or when a break was. */
function readStartAndEnd(row: RowReader, date: CalendarDate, timeZone: string): StatedTime {
  const punches = readPunches(row);
  if (!punches) return {};

  const { start, end, breaks } = punches;
  const breakMinutes = breaks.length > 0 ? 0 : readBreakMinutes(row);
  if (row.conventions.clockFormat === '12Hour' && [start, end].some(lacksDayPeriod)) {
    const minutes = countHalfDayMinutes(punches);
    if (minutes < MIN_UNAMBIGUOUS_MINUTES) throw new ImportRowError('missingDayPeriod');
    const unpaidMinutes = sumBy(
      breaks.filter(({ paid }) => !paid),
      countHalfDayMinutes,
    );
    return { statedMinutes: subtractBreaks(minutes, breakMinutes + unpaidMinutes) };
  }
  const isPlaceholder = start.minuteOfDay === end.minuteOfDay && !readDate(row, 'end', 'endDate');
  if (isPlaceholder) return {};
  const punchedTime = readClockTime(row, date, punches, timeZone);
  if (breakMinutes === 0) return { punchedTime };
  return {
    punchedTime,
    statedMinutes: subtractBreaks(getPunchedMinutes(punchedTime), breakMinutes),
  };
}

/** Reads the hours and the clock times. Either may be unreadable when the other gives a length. */
export function readStatedTime(row: RowReader, date: CalendarDate, timeZone: string): StatedTime {
  const minutes = catchRowError(() => readStatedMinutes(row));
  const times = catchRowError(() => readStartAndEnd(row, date, timeZone));
  if (times instanceof ImportRowError) {
    if (typeof minutes === 'number' && minutes > 0) return { statedMinutes: minutes };
    throw times;
  }
  const { punchedTime } = times;
  const timedMinutes = times.statedMinutes ?? (punchedTime && getPunchedMinutes(punchedTime));
  if (minutes instanceof ImportRowError) {
    if (timedMinutes === undefined) throw minutes;
    return times;
  }
  // Other apps write 0 for hours that were not entered.
  if (minutes === undefined || (minutes === 0 && !row.conventions.isOwnExport)) return times;
  // Shiftjar's export has exact times, and hours that the job's settings derive from them.
  if (punchedTime && row.getText('utcOffset')) return times;
  // A spreadsheet's unformatted end less start is in days: 0.25 is 6 hours.
  const isInDays =
    timedMinutes !== undefined && Math.abs(timedMinutes / HOURS_PER_DAY - minutes) < 1;
  return isInDays ? times : { punchedTime, statedMinutes: minutes };
}

/** Returns whether `minutes` is the length of `time`, as punched or as the job counts it. */
export function hasLength(
  job: Job,
  time: ClockTime,
  minutes: number,
  toleranceMinutes = TOLERANCE_MINUTES,
): boolean {
  return [getPunchedMinutes(time), getWorkedMinutes(job, { time })].some(
    (lengthMinutes) => Math.abs(lengthMinutes - minutes) <= toleranceMinutes,
  );
}

/** Hours win over clock times that disagree with them. */
export function toShiftTime(job: Job, { punchedTime, statedMinutes }: StatedTime): ShiftTime {
  if (statedMinutes === undefined) return punchedTime ?? { kind: 'unknown' };
  if (punchedTime && hasLength(job, punchedTime, statedMinutes)) return punchedTime;
  return { kind: 'duration', workedMinutes: statedMinutes };
}
