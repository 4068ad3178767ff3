import { createBreak, createClockTime } from '@/features/shifts/domain/clockTime';
import { createShift } from '@/features/shifts/domain/createShift';
import { listEditEntries } from '@/features/shifts/domain/editHistory';
import type {
  PunchSource,
  RunningShift,
  RunningTip,
  Shift,
} from '@/features/shifts/domain/shift.types';
import { MAX_SHIFT_MINUTES, STALE_SHIFT_MINUTES } from '@/features/shifts/domain/shiftLimits';
import { sumBy } from '@/utils/collections';
import {
  countMinutesBetween,
  type LocalTime,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toLocalTime,
} from '@/utils/localTime';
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

/** Returns the time of the latest punch: the start, a break's start or end, or a change of role. */
export function getLastPunchMs({
  startMs,
  breaks,
  breakStartMs,
  roleChanges,
}: RunningShift): number {
  return Math.max(
    startMs,
    breakStartMs ?? 0,
    ...breaks.map(({ endMs }) => endMs),
    ...roleChanges.map((change) => change.startMs),
  );
}

/** Proposes an end after the last punch of a shift that was not ended on time, up to `latestEndMs`. */
export function proposeEndMs(shift: RunningShift, latestEndMs: number): number {
  const usualEndMs = Math.max(
    shift.startMs + PROPOSED_SHIFT_MS,
    getLastPunchMs(shift) + MS_PER_HOUR,
  );
  const maxEndMs = shift.startMs + MAX_SHIFT_MINUTES * MS_PER_MINUTE;
  return Math.max(shift.startMs, Math.min(usualEndMs, latestEndMs, maxEndMs));
}

/** A start that the user typed is marked, because it is weaker evidence than a tap. */
export function moveStart(shift: RunningShift, startMs: number, nowMs: number): RunningShift {
  const startOffsetMinutes = getUtcOffsetMinutes(startMs, shift.timeZone);
  const startSource: PunchSource = { kind: 'manual', enteredAtMs: nowMs };
  return { ...shift, startMs, startOffsetMinutes, startSource, startedRetroactively: true };
}

/** Returns `correctedShift` with a history entry for each time that differs from `shift`. */
export function recordCorrection(
  shift: RunningShift,
  correctedShift: RunningShift,
  nowMs: number,
): RunningShift {
  // One minute ahead, so that a break that has just begun has a length.
  const endMs = nowMs + MS_PER_MINUTE;
  const entries = listEditEntries(
    completeShift(shift, endMs),
    completeShift(correctedShift, endMs),
    nowMs,
  );
  const history = [
    ...(shift.history ?? []),
    ...entries.map((entry) => ({ ...entry, isWhileRunning: true })),
  ];
  const breaks = [...correctedShift.breaks].sort((first, second) => first.startMs - second.startMs);
  return { ...correctedShift, breaks, history };
}

export function getCurrentRoleId({ roleId, roleChanges }: RunningShift): string {
  return roleChanges.at(-1)?.roleId ?? roleId;
}

/** A switch in the minute of the previous one, or of the start, replaces that one's role. */
export function switchRole(shift: RunningShift, roleId: string, nowMs: number): RunningShift {
  const startMs = Math.max(nowMs, getLastPunchMs(shift));
  if (countMinutesBetween(shift.startMs, startMs) === 0) return { ...shift, roleId };
  const roleChanges = shift.roleChanges.filter(
    (change) => countMinutesBetween(change.startMs, startMs) > 0,
  );
  const earlierShift = { ...shift, roleChanges };
  if (getCurrentRoleId(earlierShift) === roleId) return earlierShift;
  return { ...shift, roleChanges: [...roleChanges, { startMs, roleId }] };
}

/** Totals the running tips of one `kind`, or of both. */
export function sumRunningTips({ tips = [] }: RunningShift, kind?: RunningTip['kind']): number {
  return sumBy(tips, (tip) => (!kind || tip.kind === kind ? tip.amountCents : 0));
}

export function getClockStatus(shift: RunningShift, nowMs: number): ClockStatus {
  const elapsedMinutes = countMinutesBetween(shift.startMs, nowMs);
  if (elapsedMinutes > MAX_SHIFT_MINUTES) return 'expired';
  return elapsedMinutes >= STALE_SHIFT_MINUTES ? 'stale' : 'current';
}

/** A break begins no earlier than the last punch, even after the phone's clock was set back. */
export function beginBreak(shift: RunningShift, startMs: number): RunningShift {
  return { ...shift, breakStartMs: shift.breakStartMs ?? Math.max(startMs, getLastPunchMs(shift)) };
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

/** Ends the shift and any open break at `endMs`. Break time outside the shift is cut off. */
export function completeShift(
  shift: RunningShift,
  endMs: number,
  endSource: PunchSource = { kind: 'punch' },
): Shift {
  const { id, jobId, roleId, startMs, timeZone, createdAtMs, startedRetroactively } = shift;
  const breaks = finishBreak(shift, endMs)
    .breaks.map((shiftBreak) =>
      createBreak(Math.max(shiftBreak.startMs, startMs), Math.min(shiftBreak.endMs, endMs)),
    )
    .filter((shiftBreak) => countMinutesBetween(shiftBreak.startMs, shiftBreak.endMs) > 0);
  return createShift({
    id,
    jobId,
    roleId,
    startSource: shift.startSource,
    endSource,
    date: getLocalStart(shift).date,
    time: createClockTime({ startMs, endMs, timeZone, breaks }),
    createdAtMs,
    updatedAtMs: endSource.enteredAtMs ?? endMs,
    roleChanges: shift.roleChanges.filter(
      (change) => countMinutesBetween(change.startMs, endMs) > 0,
    ),
    cashTipsCents: sumRunningTips(shift, 'cash'),
    cardTipsCents: sumRunningTips(shift, 'card'),
    tipsEnteredAtMs: shift.tips?.[0]?.enteredAtMs,
    hasProvisionalTips: sumRunningTips(shift) > 0 || undefined,
    history: shift.history ?? [],
    startedRetroactively,
  });
}
