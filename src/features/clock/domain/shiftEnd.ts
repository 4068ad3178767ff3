import { applyShiftEdit } from '@/features/shifts/domain/editHistory';
import type { RunningShift, Shift } from '@/features/shifts/domain/shift.types';
import { getMonthShifts, type ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { getMonth } from '@/utils/calendarDate';
import { MS_PER_MINUTE } from '@/utils/localTime';

import type { ActivityLog, ActivityNotice } from './activityLog.types';
import { mayHaveLateEnd } from './activityNotices';
import { getLocalStart } from './runningShift';

const RESUME_WINDOW_MS = 15 * MS_PER_MINUTE;

/** Records the End of `runningShift` for Resume, and asks about an End that may have been late. */
export function recordEnd(
  activityLog: ActivityLog,
  runningShift: RunningShift,
  shift: Shift,
): ActivityLog {
  const notices: ActivityNotice[] = mayHaveLateEnd(shift)
    ? [{ kind: 'longShift', shiftId: shift.id, date: shift.date }]
    : [];
  return {
    ...activityLog,
    notices: [...activityLog.notices, ...notices],
    lastEnd: { shift: runningShift, endedAtMs: shift.updatedAtMs },
  };
}

/** Returns `plannedShift` with the clocked times, roles and tips of `shift`, and under its id. */
export function joinShifts(plannedShift: Shift, shift: Shift): Shift {
  const { id, date, time, roleId, roleChanges, startSource, endSource, startedRetroactively } =
    shift;
  const values = {
    ...plannedShift,
    date,
    time,
    roleId,
    roleChanges,
    cashTipsCents: plannedShift.cashTipsCents + shift.cashTipsCents,
    cardTipsCents: plannedShift.cardTipsCents + shift.cardTipsCents,
  };
  const history = [...plannedShift.history, ...shift.history];
  const joinedShift = applyShiftEdit({ ...plannedShift, history }, values, shift.updatedAtMs);
  const { hasProvisionalTips } = shift;
  return { ...joinedShift, id, startSource, endSource, startedRetroactively, hasProvisionalTips };
}

export function isWithinResumeWindow({ lastEnd }: ActivityLog, nowMs: number): boolean {
  return lastEnd !== undefined && Math.abs(nowMs - lastEnd.endedAtMs) <= RESUME_WINDOW_MS;
}

/** Returns the clock of the latest End, unless its shift has since been changed or deleted. */
export function findResumableShift(
  { lastEnd }: ActivityLog,
  shiftsByMonth: ShiftsByMonth,
): RunningShift | undefined {
  if (!lastEnd) return undefined;
  const shifts = getMonthShifts(shiftsByMonth, getMonth(getLocalStart(lastEnd.shift).date));
  const shift = shifts.find(({ id }) => id === lastEnd.shift.id);
  return shift?.history.every((entry) => entry.isWhileRunning) ? lastEnd.shift : undefined;
}
