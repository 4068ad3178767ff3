import { addDays, type DateRange, isDateInRange, listMonths } from '@/utils/calendarDate';
import { countMinutesBetween } from '@/utils/localTime';

import type { Shift, ShiftsByMonth, TimeInterval } from './shift.types';

function getSortInstant(shift: Shift): number {
  return shift.time.kind === 'clock' ? shift.time.startMs : shift.createdAtMs;
}

/** Orders shifts chronologically. Ties go by id, so the order never depends on the input's. */
export function compareShifts(first: Shift, second: Shift): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return getSortInstant(first) - getSortInstant(second) || (first.id < second.id ? -1 : 1);
}

/** Lists the shifts that started in `range`, oldest first. */
export function listShiftsInRange(shiftsByMonth: ShiftsByMonth, range: DateRange): Shift[] {
  return listMonths(range)
    .flatMap((month) => shiftsByMonth[month] ?? [])
    .filter((shift) => isDateInRange(shift.date, range));
}

/** Lists every loaded shift, oldest first. */
export function listAllShifts(shiftsByMonth: ShiftsByMonth): Shift[] {
  return Object.keys(shiftsByMonth)
    .sort()
    .flatMap((month) => shiftsByMonth[month] ?? []);
}

/** Lists up to `limit` shifts that satisfy `isMatch`, newest first. */
export function listLatestShifts(
  shiftsByMonth: ShiftsByMonth,
  limit: number,
  isMatch: (shift: Shift) => boolean = () => true,
): Shift[] {
  const shifts: Shift[] = [];
  for (const month of Object.keys(shiftsByMonth).sort().reverse()) {
    shifts.push(...(shiftsByMonth[month] ?? []).filter(isMatch).reverse());
    if (shifts.length >= limit) break;
  }
  return shifts.slice(0, limit);
}

/** Searches the loaded months, newest first. */
export function findShift(shiftsByMonth: ShiftsByMonth, shiftId: string): Shift | undefined {
  return listLatestShifts(shiftsByMonth, 1, ({ id }) => id === shiftId)[0];
}

/** Compares whole minutes, so one interval may start in the minute in which the other ends. */
export function areIntervalsOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return (
    countMinutesBetween(first.startMs, second.endMs) > 0 &&
    countMinutesBetween(second.startMs, first.endMs) > 0
  );
}

/** Returns the start days of all shifts that could overlap one that starts on `date`, in any zone. */
export function getOverlapRange(date: Shift['date']): DateRange {
  return { start: addDays(date, -2), end: addDays(date, 2) };
}

/** Finds another shift of the same job whose clock times overlap those of `candidate`. */
export function findOverlappingShift(
  shiftsByMonth: ShiftsByMonth,
  candidate: Pick<Shift, 'id' | 'jobId' | 'date' | 'time'>,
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
