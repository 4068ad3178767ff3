import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { findOverlappingShift } from '@/features/shifts/domain/shiftOverlap';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { MS_PER_MINUTE } from '@/utils/localTime';

import { completeShift, getClockStatus } from './runningShift';

export type ClockError =
  'overlap' | 'endBeforeStart' | 'inFuture' | 'tooLong' | 'startAfterBreak' | 'alreadyEnded';

function findOverlapError(
  shiftsByMonth: ShiftsByMonth,
  shift: RunningShift,
  endMs: number,
): ClockError | undefined {
  return findOverlappingShift(shiftsByMonth, completeShift(shift, endMs, endMs)) && 'overlap';
}

export function findStartError(
  shiftsByMonth: ShiftsByMonth,
  shift: RunningShift,
  nowMs: number,
): ClockError | undefined {
  if (shift.startMs > nowMs) return 'inFuture';
  const firstBreakMs = shift.breaks[0]?.startMs ?? shift.breakStartMs;
  if (firstBreakMs !== undefined && shift.startMs > firstBreakMs) return 'startAfterBreak';
  return findOverlapError(shiftsByMonth, shift, nowMs + MS_PER_MINUTE);
}

export function findEndError(
  shiftsByMonth: ShiftsByMonth,
  shift: RunningShift,
  endMs: number,
  nowMs: number,
): ClockError | undefined {
  if (endMs <= shift.startMs) return 'endBeforeStart';
  if (endMs > nowMs) return 'inFuture';
  if (getClockStatus(shift, endMs) === 'expired') return 'tooLong';
  return findOverlapError(shiftsByMonth, shift, endMs);
}
