import { countMinutesBetween, MS_PER_MINUTE } from '@/utils/localTime';

import type { Break, ClockTime, RunningShift, ShiftTime } from './shift.types';
import { LONG_SHIFT_MINUTES, MAX_SHIFT_MINUTES } from './shiftLimits';
import { areIntervalsOverlapping, type CandidateShift, findOverlappingShift } from './shiftOverlap';
import type { ShiftsByMonth } from './shiftsByMonth';

type IntervalError = 'endBeforeStart' | 'tooLong' | 'overlap' | 'runningOverlap';
type BreakError = 'breakOutsideShift' | 'breakOverlap';
export type ShiftTimeError = IntervalError | BreakError;
type ShiftTimeWarning = 'longShift' | 'endInFuture' | 'endOnBreak';

export interface ExistingShifts {
  shiftsByMonth: ShiftsByMonth;
  runningShift: RunningShift | null;
}

/** A running shift has no end yet, so it reserves the longest time that a shift can last. */
function isOverlappingRunningShift({ startMs }: RunningShift, time: ClockTime): boolean {
  const endMs = startMs + MAX_SHIFT_MINUTES * MS_PER_MINUTE;
  return areIntervalsOverlapping({ startMs, endMs }, time);
}

export function findIntervalError(
  { shiftsByMonth, runningShift }: ExistingShifts,
  shift: CandidateShift,
): IntervalError | undefined {
  const { time, jobId } = shift;
  if (time.kind !== 'clock') return undefined;
  if (time.endMs <= time.startMs) return 'endBeforeStart';
  if (countMinutesBetween(time.startMs, time.endMs) > MAX_SHIFT_MINUTES) return 'tooLong';
  if (findOverlappingShift(shiftsByMonth, shift)) return 'overlap';
  if (runningShift?.jobId === jobId && isOverlappingRunningShift(runningShift, time)) {
    return 'runningOverlap';
  }
  return undefined;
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

/** Returns the first reason why the times of `shift` cannot be saved. */
export function findTimeError(
  existingShifts: ExistingShifts,
  shift: CandidateShift,
): ShiftTimeError | undefined {
  const { time } = shift;
  if (time.kind !== 'clock') return undefined;
  return (
    findIntervalError(existingShifts, shift) ??
    time.breaks.map((shiftBreak) => findBreakError(time, shiftBreak)).find(Boolean)
  );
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
