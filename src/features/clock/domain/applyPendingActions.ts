import type { Job } from '@/features/jobs/domain/job.types';
import { getTerms } from '@/features/jobs/domain/terms';
import type { RunningShift, Shift } from '@/features/shifts/domain/shift.types';
import type { ShiftsByMonth } from '@/features/shifts/domain/shiftsByMonth';
import { findShiftError } from '@/features/shifts/domain/shiftValidation';
import { getMonth } from '@/utils/calendarDate';
import { groupBy } from '@/utils/collections';
import { MS_PER_MINUTE } from '@/utils/localTime';

import type { ActivityLog, ActivityNotice } from './activityLog.types';
import { listUnresolvedNotices } from './activityNotices';
import { completeShift, createRunningShift } from './runningShift';
import type { PendingAction, ShiftAction } from './shiftAction.types';
import { recordEnd } from './shiftEnd';

/** A Start this close to the running shift's start is a repeated tap. */
const REPEATED_START_WINDOW_MS = 5 * MS_PER_MINUTE;

interface ClockRecords {
  jobs: readonly Job[];
  shiftsByMonth: ShiftsByMonth;
  runningShift: RunningShift | null;
  activityLog: ActivityLog;
}

interface ClockChanges {
  runningShift: RunningShift | null;
  savedShifts: Shift[];
  activityLog: ActivityLog;
}

function addNotice(state: ClockChanges, notice: ActivityNotice): ClockChanges {
  const notices = [...state.activityLog.notices, notice];
  return { ...state, activityLog: { ...state.activityLog, notices } };
}

/** Moves the running shift into a notice that asks for its end, so that later actions still apply. */
function deferEnd(state: ClockChanges, stoppedAtMs: number): ClockChanges {
  const { runningShift: shift } = state;
  if (!shift) return state;
  return addNotice(
    { ...state, runningShift: null },
    { kind: 'endUnconfirmed', shift, stoppedAtMs },
  );
}

function findStartJob(jobs: readonly Job[], jobId: string): Job {
  const job =
    jobs.find(({ id }) => id === jobId) ?? jobs.find(({ archived }) => !archived) ?? jobs[0];
  if (!job) throw new Error(`jobs must not be empty to apply a start for jobId "${jobId}"`);
  return job;
}

function isRepeatedStart(shift: RunningShift | null, action: ShiftAction): boolean {
  return shift !== null && Math.abs(action.occurredAtMs - shift.startMs) < REPEATED_START_WINDOW_MS;
}

function applyStart(
  state: ClockChanges,
  action: ShiftAction,
  { jobs }: ClockRecords,
): ClockChanges {
  if (isRepeatedStart(state.runningShift, action)) return state;

  const job = findStartJob(jobs, action.jobId);
  const isJobDeleted = job.id !== action.jobId;
  const runningShift = createRunningShift({
    id: action.shiftId,
    jobId: job.id,
    roleId: (isJobDeleted ? undefined : action.roleId) ?? job.roles[0].id,
    startMs: action.occurredAtMs,
    timeZone: action.timeZone,
    createdAtMs: action.occurredAtMs,
    startedRetroactively: false,
    startSource: { kind: 'lockScreen' },
  });
  const startedState = { ...deferEnd(state, action.occurredAtMs), runningShift };
  if (!isJobDeleted && !job.archived) return startedState;
  const kind = isJobDeleted ? 'jobDeleted' : 'jobArchived';
  return addNotice(startedState, { kind, shiftId: action.shiftId, jobId: job.id });
}

function applyEnd(state: ClockChanges, action: ShiftAction, records: ClockRecords): ClockChanges {
  const { runningShift } = state;
  // An outdated view still shows a shift that has already ended.
  if (runningShift?.id !== action.shiftId) return state;

  const endMs = action.occurredAtMs;
  const shift = completeShift(runningShift, endMs, { kind: 'lockScreen' });
  // It must also agree with the shifts that earlier actions of the queue completed.
  const queuedMonths = Object.fromEntries(groupBy(state.savedShifts, ({ date }) => getMonth(date)));
  const isRefused = [records.shiftsByMonth, queuedMonths].some((shiftsByMonth) =>
    findShiftError({ shiftsByMonth, runningShift: null }, shift),
  );
  if (isRefused) return deferEnd(state, endMs);

  const endedState = {
    runningShift: null,
    savedShifts: [...state.savedShifts, shift],
    activityLog: recordEnd(state.activityLog, runningShift, shift),
  };
  const isTipped = records.jobs.some(
    (job) => job.id === shift.jobId && getTerms(job, shift.date).tipped,
  );
  if (!isTipped) return endedState;
  return addNotice(endedState, { kind: 'tipsMissing', shiftId: shift.id, date: shift.date });
}

function applyAction(
  state: ClockChanges,
  pending: PendingAction,
  records: ClockRecords,
): ClockChanges {
  const { action, queuedAtMs } = pending;
  if (!action) return addNotice(state, { kind: 'actionUnreadable', queuedAtMs });
  return action.kind === 'start'
    ? applyStart(state, action, records)
    : applyEnd(state, action, records);
}

/** `pendingActions` is the whole native queue, oldest first. Those applied before are skipped. */
export function applyPendingActions(
  records: ClockRecords,
  pendingActions: readonly PendingAction[],
): ClockChanges {
  const { activityLog, shiftsByMonth } = records;
  const initialState: ClockChanges = {
    runningShift: records.runningShift,
    savedShifts: [],
    activityLog: {
      ...activityLog,
      appliedActionIds: pendingActions.map(({ actionId }) => actionId),
      notices: listUnresolvedNotices(activityLog.notices, shiftsByMonth),
    },
  };
  return pendingActions
    .filter(({ actionId }) => !activityLog.appliedActionIds.includes(actionId))
    .reduce((state, pending) => applyAction(state, pending, records), initialState);
}
