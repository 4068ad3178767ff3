import { createBreak, createClockTime } from '@/features/shifts/domain/clockTime';
import { createShift } from '@/features/shifts/domain/createShift';
import type { PunchSource, RunningShift, Shift } from '@/features/shifts/domain/shift.types';
import { MAX_SHIFT_MINUTES, STALE_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { sumBy } from '@/utils/collections';
import { countMinutesBetween, type LocalTime, MS_PER_HOUR, toLocalTime } from '@/utils/localTime';
import { getLatestOccurrence } from '@/utils/timeOccurrences';
import { getUtcOffsetMinutes } from '@/utils/timeZone';

const PROPOSED_SHIFT_MS = 8 * MS_PER_HOUR;

type ShiftStart = Omit<
  RunningShift,
  'startOffsetMinutes' | 'breaks' | 'breakStartMs' | 'roleChanges'
>;

/** A `stale` clock may have been forgotten. An `expired` one is too long to be one shift. */
type ClockStatus = 'current' | 'stale' | 'expired';

export function createRunningShift(start: ShiftStart): RunningShift {
  return {
    ...start,
    startOffsetMinutes: getUtcOffsetMinutes(start.startMs, start.timeZone),
    breaks: [],
    roleChanges: [],
  };
}

export function getLocalStart(shift: RunningShift): LocalTime {
  return toLocalTime(shift.startMs, shift.startOffsetMinutes);
}

/** Returns the occurrence of `minuteOfDay` within 12 hours of the shift's start, before or after. */
export function getNearestStartMs(shift: RunningShift, minuteOfDay: number): number {
  return getLatestOccurrence(minuteOfDay, shift.startMs + 12 * MS_PER_HOUR, shift.timeZone);
}

/** Proposes the end of a shift that was not ended on time, no later than `latestEndMs`. */
export function proposeEndMs({ startMs }: RunningShift, latestEndMs: number): number {
  return Math.max(startMs, Math.min(startMs + PROPOSED_SHIFT_MS, latestEndMs));
}

/** A start that the user typed is marked, because it is weaker evidence than a tap. */
export function moveStart(shift: RunningShift, startMs: number): RunningShift {
  const startOffsetMinutes = getUtcOffsetMinutes(startMs, shift.timeZone);
  return { ...shift, startMs, startOffsetMinutes, startedRetroactively: true };
}

export function getClockStatus(shift: RunningShift, nowMs: number): ClockStatus {
  const elapsedMinutes = countMinutesBetween(shift.startMs, nowMs);
  if (elapsedMinutes > MAX_SHIFT_MINUTES) return 'expired';
  return elapsedMinutes >= STALE_SHIFT_MINUTES ? 'stale' : 'current';
}

export function beginBreak(shift: RunningShift, startMs: number): RunningShift {
  return { ...shift, breakStartMs: shift.breakStartMs ?? startMs };
}

/** A break that ends in the minute it began is an accidental tap, and is dropped. */
export function finishBreak({ breakStartMs, ...shift }: RunningShift, endMs: number): RunningShift {
  if (breakStartMs === undefined || countMinutesBetween(breakStartMs, endMs) <= 0) return shift;
  return { ...shift, breaks: [...shift.breaks, createBreak(breakStartMs, endMs)] };
}

/** Includes an open break. */
export function countBreaks({ breaks, breakStartMs }: RunningShift): number {
  return breaks.length + (breakStartMs === undefined ? 0 : 1);
}

/** Includes an open break up to `nowMs`. */
export function sumBreakMinutes(shift: RunningShift, nowMs: number): number {
  const { breaks } = finishBreak(shift, nowMs);
  return sumBy(breaks, ({ startMs, endMs }) => countMinutesBetween(startMs, endMs));
}

/** Ends the shift and any open break at `endMs`. Break time after `endMs` is cut off. */
export function completeShift(
  shift: RunningShift,
  endMs: number,
  nowMs: number,
  endSource: PunchSource = endMs === nowMs
    ? { kind: 'punch' }
    : { kind: 'manual', enteredAtMs: nowMs },
): Shift {
  const { id, jobId, roleId, startMs, timeZone, createdAtMs, startedRetroactively } = shift;
  const breaks = finishBreak(shift, endMs)
    .breaks.filter((shiftBreak) => countMinutesBetween(shiftBreak.startMs, endMs) > 0)
    .map((shiftBreak) => createBreak(shiftBreak.startMs, Math.min(shiftBreak.endMs, endMs)));
  return createShift({
    id,
    jobId,
    roleId,
    startSource: shift.startSource,
    endSource,
    date: getLocalStart(shift).date,
    time: createClockTime({ startMs, endMs, timeZone, breaks }),
    createdAtMs,
    updatedAtMs: nowMs,
    startedRetroactively,
  });
}
