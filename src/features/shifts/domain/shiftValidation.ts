import { getMonth } from '@/utils/calendarDate';
import { countMinutesBetween, MS_PER_MINUTE } from '@/utils/localTime';

import { isDayTooLong } from './dayLength';
import {
  type Break,
  type ClockTime,
  type RoleChange,
  type RunningShift,
  type Shift,
  shiftSchema,
  type ShiftTime,
} from './shift.types';
import { LONG_SHIFT_MINUTES, MAX_SHIFT_MINUTES } from './shiftLimits';
import { areIntervalsOverlapping, type CandidateShift, findOverlappingShift } from './shiftOverlap';
import { getMonthShifts, type ShiftsByMonth } from './shiftsByMonth';

type IntervalError = 'endBeforeStart' | 'tooLong' | 'overlap' | 'runningOverlap' | 'dayTooLong';
type BreakError = 'breakOutsideShift' | 'breakOverlap';
export type ShiftTimeError = IntervalError | BreakError | 'roleChangeOutsideShift';
type ShiftTimeWarning = 'longShift' | 'endInFuture' | 'endOnBreak';

export interface ExistingShifts {
  shiftsByMonth: ShiftsByMonth;
  runningShift: RunningShift | null;
}

/** A running shift has no end yet, so it reserves the longest time that a shift can last. */
export function isOverlappingRunningShift({ startMs }: RunningShift, time: ClockTime): boolean {
  const endMs = startMs + MAX_SHIFT_MINUTES * MS_PER_MINUTE;
  return areIntervalsOverlapping({ startMs, endMs }, time);
}

export function findIntervalError(
  { shiftsByMonth, runningShift }: ExistingShifts,
  shift: CandidateShift,
): IntervalError | undefined {
  const { time, jobId } = shift;
  const dayError = isDayTooLong(shiftsByMonth, shift) ? 'dayTooLong' : undefined;
  if (time.kind !== 'clock') return dayError;
  if (time.endMs <= time.startMs) return 'endBeforeStart';
  if (countMinutesBetween(time.startMs, time.endMs) > MAX_SHIFT_MINUTES) return 'tooLong';
  if (findOverlappingShift(shiftsByMonth, shift)) return 'overlap';
  if (
    runningShift?.jobId === jobId &&
    runningShift.id !== shift.id &&
    isOverlappingRunningShift(runningShift, time)
  ) {
    return 'runningOverlap';
  }
  return dayError;
}

/** Checks `shiftBreak` against the shift's interval and the other breaks in `time`. */
export function findBreakError(time: ClockTime, shiftBreak: Break): BreakError | undefined {
  const isInsideShift =
    countMinutesBetween(time.startMs, shiftBreak.startMs) >= 0 &&
    shiftBreak.startMs <= shiftBreak.endMs &&
    countMinutesBetween(shiftBreak.endMs, time.endMs) >= 0;
  if (!isInsideShift) return 'breakOutsideShift';
  const hasOverlap = time.breaks.some(
    (otherBreak) => otherBreak !== shiftBreak && areIntervalsOverlapping(otherBreak, shiftBreak),
  );
  return hasOverlap ? 'breakOverlap' : undefined;
}

export function isRoleChangeInShift(time: ClockTime, { startMs }: RoleChange): boolean {
  return (
    countMinutesBetween(time.startMs, startMs) >= 0 && countMinutesBetween(startMs, time.endMs) >= 0
  );
}

/** Returns the first reason why the times of `shift` cannot be saved. */
export function findTimeError(
  existingShifts: ExistingShifts,
  shift: CandidateShift & Partial<Pick<Shift, 'roleChanges'>>,
): ShiftTimeError | undefined {
  const { time, roleChanges = [] } = shift;
  const intervalError = findIntervalError(existingShifts, shift);
  if (intervalError || time.kind !== 'clock') return intervalError;
  if (!roleChanges.every((change) => isRoleChangeInShift(time, change)))
    return 'roleChangeOutsideShift';
  return time.breaks.map((shiftBreak) => findBreakError(time, shiftBreak)).find(Boolean);
}

function serializeTiming({ jobId, date, time, roleChanges }: Shift): string {
  return JSON.stringify([jobId, date, shiftSchema.shape.time.parse(time), roleChanges]);
}

/** The validation of every writer. A stored shift that breaks a rule still accepts other changes. */
export function findShiftError(
  existingShifts: ExistingShifts,
  shift: Shift,
): ShiftTimeError | undefined {
  const storedShift = getMonthShifts(existingShifts.shiftsByMonth, getMonth(shift.date)).find(
    ({ id }) => id === shift.id,
  );
  if (storedShift && serializeTiming(storedShift) === serializeTiming(shift)) return undefined;
  return findTimeError(existingShifts, shift);
}

export function endsOnUnpaidBreak(time: ClockTime): boolean {
  return time.breaks.some(
    ({ paid, endMs }) => !paid && countMinutesBetween(endMs, time.endMs) === 0,
  );
}

/** Returns a likely mistake that does not prevent saving. */
export function findTimeWarning(time: ShiftTime, nowMs: number): ShiftTimeWarning | undefined {
  if (time.kind === 'unknown') return undefined;
  const lengthMinutes =
    time.kind === 'clock' ? countMinutesBetween(time.startMs, time.endMs) : time.workedMinutes;
  if (lengthMinutes > LONG_SHIFT_MINUTES) return 'longShift';
  if (time.kind !== 'clock') return undefined;
  if (countMinutesBetween(nowMs, time.endMs) > 0) return 'endInFuture';
  return endsOnUnpaidBreak(time) ? 'endOnBreak' : undefined;
}
