import type { RunningShift, Shift } from '@/features/shifts/domain/shift.types';
import { type CandidateShift, findOverlappingShift } from '@/features/shifts/domain/shiftOverlap';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { findTimeError, type ShiftTimeError } from '@/features/shifts/domain/shiftValidation';
import { MS_PER_MINUTE } from '@/utils/localTime';

import { completeShift, getLastPunchMs } from './runningShift';

export type ClockError = ShiftTimeError | 'inFuture' | 'startAfterPunch' | 'alreadyEnded';

/** Finds the shift that `shift` overlaps, if the user saved that one before it had ended. */
export function findPlannedShift(
  shiftsByMonth: ShiftsByMonth,
  shift: CandidateShift,
): Shift | undefined {
  const otherShift = findOverlappingShift(shiftsByMonth, shift);
  if (otherShift?.time.kind !== 'clock') return undefined;
  const { enteredAtMs = Infinity } = otherShift.endSource;
  return enteredAtMs < otherShift.time.endMs ? otherShift : undefined;
}

/** Validates a shift that is starting, or has been corrected, as if it ended now. */
export function findRunningShiftError(
  shiftsByMonth: ShiftsByMonth,
  shift: RunningShift,
  nowMs: number,
): ClockError | undefined {
  if (getLastPunchMs(shift) > nowMs) return 'inFuture';
  const punchTimes = [shift.breaks[0]?.startMs, shift.breakStartMs, shift.roleChanges[0]?.startMs];
  if (punchTimes.some((punchMs) => punchMs !== undefined && punchMs < shift.startMs))
    return 'startAfterPunch';
  if (shift.breaks.some(({ startMs, endMs }) => endMs < startMs)) return 'endBeforeStart';
  const completedShift = completeShift(shift, nowMs + MS_PER_MINUTE);
  // End joins it with a planned shift that had not ended when the clock was started.
  const plannedShift = findPlannedShift(shiftsByMonth, completedShift);
  const isJoinable =
    plannedShift?.time.kind === 'clock' && plannedShift.time.endMs > shift.createdAtMs;
  const id = isJoinable ? plannedShift.id : shift.id;
  const error = findTimeError({ shiftsByMonth, runningShift: null }, { ...completedShift, id });
  // Its real end may be earlier than now.
  return error === 'tooLong' ? undefined : error;
}
