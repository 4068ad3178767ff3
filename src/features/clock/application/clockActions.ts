import { commitUnlessRefused } from '@/database/commitUnlessRefused';
import type { Job } from '@/features/jobs/domain/job.types';
import { getDefaultRoleId } from '@/features/shifts/domain/defaultRole';
import type { RunningShift, RunningTip } from '@/features/shifts/domain/shift.types';
import type { Services } from '@/services/services.types';

import { type ClockError, findRunningShiftError } from '../domain/clockValidation';
import {
  beginBreak,
  createRunningShift,
  finishBreak,
  recordCorrection,
  switchRole,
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
  const { job, roleId, startMs } = request;
  const id = createId();
  return commitUnlessRefused<ClockError>(database, ({ runningShift, shiftsByMonth }) => {
    if (runningShift) return {};
    const shift = createRunningShift({
      id,
      jobId: job.id,
      roleId: roleId ?? getDefaultRoleId(job, shiftsByMonth),
      startMs: startMs ?? nowMs,
      timeZone: clock.getTimeZone(),
      createdAtMs: nowMs,
      startedRetroactively: startMs !== undefined,
      startSource:
        startMs === undefined ? { kind: 'punch' } : { kind: 'manual', enteredAtMs: nowMs },
    });
    return findRunningShiftError(shiftsByMonth, shift, nowMs) ?? { runningShift: shift };
  });
}

/** Stores the running `shift` with corrected times. Resolves to the reason for a refusal, if any. */
export function correctRunningShift(
  { database, clock }: Services,
  shift: RunningShift,
): Promise<ClockError | undefined> {
  const nowMs = clock.getNowMs();
  return commitUnlessRefused<ClockError>(database, ({ runningShift, shiftsByMonth }) => {
    if (runningShift?.id !== shift.id) return 'alreadyEnded';
    const correctedShift = recordCorrection(runningShift, shift, nowMs);
    return (
      findRunningShiftError(shiftsByMonth, correctedShift, nowMs) ?? {
        runningShift: correctedShift,
      }
    );
  });
}

export function discardRunningShift({ database }: Services, shift: RunningShift): Promise<void> {
  return database.commit(({ runningShift }) =>
    runningShift?.id === shift.id ? { runningShift: null } : {},
  );
}

function updateRunningShift(
  { database, clock }: Services,
  updateShift: (shift: RunningShift, nowMs: number) => RunningShift,
): Promise<void> {
  const nowMs = clock.getNowMs();
  return database.commit(({ runningShift }) =>
    runningShift ? { runningShift: updateShift(runningShift, nowMs) } : {},
  );
}

export function setOnBreak(services: Services, isOnBreak: boolean): Promise<void> {
  return updateRunningShift(services, isOnBreak ? beginBreak : finishBreak);
}

export function setRunningRole(services: Services, roleId: string): Promise<void> {
  return updateRunningShift(services, (shift, nowMs) => switchRole(shift, roleId, nowMs));
}

export function addRunningTip(
  services: Services,
  tip: Pick<RunningTip, 'kind' | 'amountCents'>,
): Promise<void> {
  const id = services.createId();
  return updateRunningShift(services, (shift, enteredAtMs) => ({
    ...shift,
    tips: [...(shift.tips ?? []), { ...tip, id, enteredAtMs }],
  }));
}

export function removeRunningTip(services: Services, tipId: string): Promise<void> {
  return updateRunningShift(services, (shift) => ({
    ...shift,
    tips: shift.tips?.filter(({ id }) => id !== tipId),
  }));
}
