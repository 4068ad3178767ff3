import { commitUnlessRefused } from '@/database/commitUnlessRefused';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import { findShiftError } from '@/features/shifts/domain/shiftValidation';
import type { Services } from '@/services/services.types';

import { removeNotice } from '../domain/activityNotices';
import {
  type ClockError,
  findPlannedShift,
  findRunningShiftError,
} from '../domain/clockValidation';
import { completeShift } from '../domain/runningShift';
import {
  findResumableShift,
  isWithinResumeWindow,
  joinShifts,
  recordEnd,
} from '../domain/shiftEnd';
import { reconcileShiftActions } from './reconcileShiftActions';

export interface EndRequest {
  /** A typed end. Absent: when End was tapped. */
  endMs?: number;
  /** Joins the shift with the planned one that it overlaps. */
  joinsPlannedShift?: boolean;
}

type EndError = ClockError | 'plannedShift';

/** Ends the running shift, or one that waits in a notice. Resolves to the reason for a refusal. */
export async function endShift(
  services: Services,
  { id }: RunningShift,
  request: EndRequest = {},
): Promise<EndError | undefined> {
  const tappedAtMs = services.clock.getNowMs();
  await reconcileShiftActions(services);
  return commitUnlessRefused<EndError>(services.database, (records) => {
    const { runningShift, activityLog, shiftsByMonth } = records;
    const notice = activityLog.notices
      .filter((candidate) => candidate.kind === 'endUnconfirmed')
      .find((candidate) => candidate.shift.id === id);
    const openShift = notice?.shift ?? runningShift;
    if (openShift?.id !== id) return 'alreadyEnded';

    // End must still work after the phone's clock was set back to before the start.
    const nowMs = Math.max(tappedAtMs, openShift.startMs + 1);
    if (request.endMs !== undefined && request.endMs > nowMs) return 'inFuture';
    const shift =
      request.endMs === undefined
        ? completeShift(openShift, notice?.stoppedAtMs ?? nowMs, {
            kind: notice ? 'lockScreen' : 'punch',
          })
        : completeShift(openShift, request.endMs, { kind: 'manual', enteredAtMs: nowMs });

    const plannedShift = findPlannedShift(shiftsByMonth, shift);
    const otherShifts = { shiftsByMonth, runningShift: notice ? runningShift : null };
    // Under the planned shift's id, the validation ignores that shift.
    const error = findShiftError(otherShifts, { ...shift, id: plannedShift?.id ?? id });
    if (error) return error;
    if (plannedShift && !request.joinsPlannedShift) return 'plannedShift';
    return {
      savedShifts: [plannedShift ? joinShifts(plannedShift, shift) : shift],
      deletedShiftIds: plannedShift && [plannedShift.id],
      runningShift: otherShifts.runningShift,
      activityLog: notice
        ? removeNotice(activityLog, notice)
        : recordEnd(activityLog, openShift, shift),
    };
  });
}

/** Undoes the latest End, unless it is too late for that. */
export async function resumeShift(services: Services): Promise<ClockError | undefined> {
  const nowMs = services.clock.getNowMs();
  await reconcileShiftActions(services);
  return commitUnlessRefused<ClockError>(
    services.database,
    ({ runningShift, activityLog, shiftsByMonth }) => {
      const shift = findResumableShift(activityLog, shiftsByMonth);
      if (runningShift || !shift || !isWithinResumeWindow(activityLog, nowMs))
        return 'alreadyEnded';
      const notices = activityLog.notices.filter(
        (notice) => !('date' in notice && notice.shiftId === shift.id),
      );
      return (
        findRunningShiftError(shiftsByMonth, shift, nowMs) ?? {
          runningShift: shift,
          deletedShiftIds: [shift.id],
          activityLog: { ...activityLog, notices, lastEnd: undefined },
        }
      );
    },
  );
}
