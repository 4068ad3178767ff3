import type { Job } from '@/features/jobs/domain/job.types';
import { getDefaultRoleId } from '@/features/shifts/domain/defaultRole';
import type { RunningShift } from '@/features/shifts/domain/shift.types';
import type { Services } from '@/services/services.types';
import { countMinutesBetween } from '@/utils/localTime';

import { type ClockError, findEndError, findStartError } from '../domain/clockValidation';
import {
  beginBreak,
  completeShift,
  createRunningShift,
  finishBreak,
  moveStart,
} from '../domain/runningShift';
import { reconcileShiftActions } from './reconcileShiftActions';

interface StartRequest {
  job: Job;
  /** Absent: the role of the job's last shift. */
  roleId?: string;
  /** A backdated start. Absent: now. */
  startMs?: number;
}

/** Does nothing while another shift is running. Resolves to the reason for a refusal, if any. */
export async function startShift(
  services: Services,
  request: StartRequest,
): Promise<ClockError | undefined> {
  const { database, clock, createId } = services;
  const nowMs = clock.getNowMs();
  await reconcileShiftActions(services);
  const shift = createRunningShift({
    jobId: request.job.id,
    roleId:
      request.roleId ??
      (await database.runQuery(({ shiftsByMonth }) =>
        getDefaultRoleId(request.job, shiftsByMonth),
      )),
    id: createId(),
    startMs: request.startMs ?? nowMs,
    timeZone: clock.getTimeZone(),
    createdAtMs: nowMs,
    startedRetroactively: request.startMs !== undefined,
    startSource:
      request.startMs === undefined ? { kind: 'punch' } : { kind: 'manual', enteredAtMs: nowMs },
  });
  const error = await database.runQuery(({ shiftsByMonth }) =>
    findStartError(shiftsByMonth, shift, nowMs),
  );
  if (!error)
    await database.commit(({ runningShift }) => (runningShift ? {} : { runningShift: shift }));
  return error;
}

/** Ends `shift` at `endMs`, or now. Resolves to the reason for a refusal, if any. */
export async function endShift(
  services: Services,
  shift: RunningShift,
  endMs?: number,
): Promise<ClockError | undefined> {
  const { database, clock } = services;
  // End must still work after the phone's clock was set back to before the start.
  const nowMs = Math.max(clock.getNowMs(), shift.startMs + 1);
  await reconcileShiftActions(services);
  if (database.store.getState().runningShift?.id !== shift.id) return 'alreadyEnded';

  const error = await database.runQuery(({ shiftsByMonth }) =>
    findEndError(shiftsByMonth, shift, endMs ?? nowMs, nowMs),
  );
  if (error) return error;

  await database.commit(({ runningShift }) =>
    runningShift?.id === shift.id
      ? { runningShift: null, savedShifts: [completeShift(runningShift, endMs ?? nowMs, nowMs)] }
      : {},
  );
  return undefined;
}

/** Moves the start of `shift` to `startMs`. Resolves to the reason for a refusal, if any. */
export async function correctShiftStart(
  { database, clock }: Services,
  shift: RunningShift,
  startMs: number,
): Promise<ClockError | undefined> {
  if (countMinutesBetween(shift.startMs, startMs) === 0) return undefined;
  const error = await database.runQuery(({ shiftsByMonth }) =>
    findStartError(shiftsByMonth, moveStart(shift, startMs), clock.getNowMs()),
  );
  if (error) return error;

  await database.commit(({ runningShift }) =>
    runningShift?.id === shift.id ? { runningShift: moveStart(runningShift, startMs) } : {},
  );
  return undefined;
}

export function discardRunningShift({ database }: Services, shift: RunningShift): Promise<void> {
  return database.commit(({ runningShift }) =>
    runningShift?.id === shift.id ? { runningShift: null } : {},
  );
}

export function setOnBreak({ database, clock }: Services, isOnBreak: boolean): Promise<void> {
  const nowMs = clock.getNowMs();
  const updateShift = isOnBreak ? beginBreak : finishBreak;
  return database.commit(({ runningShift }) =>
    runningShift ? { runningShift: updateShift(runningShift, nowMs) } : {},
  );
}
