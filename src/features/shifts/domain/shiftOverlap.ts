import { addDays, type CalendarDate, type DateRange } from '@/utils/calendarDate';
import { countMinutesBetween } from '@/utils/localTime';

import type { Shift, TimeInterval } from './shift.types';
import { listShiftsInRange } from './shiftQueries';
import type { ShiftsByMonth } from './shiftsByMonth';

export type CandidateShift = Pick<Shift, 'id' | 'jobId' | 'date' | 'time'>;

/** Compares whole minutes, so one interval may start in the minute in which the other ends. */
export function areIntervalsOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return (
    countMinutesBetween(first.startMs, second.endMs) > 0 &&
    countMinutesBetween(second.startMs, first.endMs) > 0
  );
}

/** Returns the start days of all shifts that could overlap one that starts on `date`, in any zone. */
export function getOverlapRange(date: CalendarDate): DateRange {
  return { start: addDays(date, -2), end: addDays(date, 2) };
}

/** Finds another shift of the same job whose clock times overlap those of `candidate`. */
export function findOverlappingShift(
  shiftsByMonth: ShiftsByMonth,
  candidate: CandidateShift,
): Shift | undefined {
  const { time } = candidate;
  if (time.kind !== 'clock') return undefined;
  return listShiftsInRange(shiftsByMonth, getOverlapRange(candidate.date)).find(
    (shift) =>
      shift.id !== candidate.id &&
      shift.jobId === candidate.jobId &&
      shift.time.kind === 'clock' &&
      areIntervalsOverlapping(shift.time, time),
  );
}
