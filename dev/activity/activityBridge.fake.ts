import { queuedActionSchema, type ShiftAction } from '@/features/clock/domain/shiftAction.types';
import { storedSnapshotSchema } from '@/features/clock/domain/shiftSnapshot.types';
import type { ActivityBridge } from '@/features/clock/infrastructure/deviceShiftActivity';
import type { ActionFile } from '@/features/clock/infrastructure/shiftActivityModule';
import type { BaseServices } from '@/services/services.types';
import { parseJson } from '@/utils/json';

type ShiftReference = Pick<ShiftAction, 'shiftId' | 'jobId'>;
type ActionFields = ShiftReference & Pick<ShiftAction, 'kind' | 'roleId'>;

export type BridgeServices = Pick<BaseServices, 'clock' | 'createId'>;

export interface LockScreen {
  /** Returns the shift that the native views show. */
  getShift(): ShiftReference | undefined;
  tapStart(): void;
  /** An outdated view passes the `shift` that it still shows. */
  tapEnd(shift?: ShiftReference): void;
  queueUnreadableAction(): void;
  /** Changes the phone's setting for the lock-screen timer. */
  setTimerAllowed(isAllowed: boolean): void;
}

/** An in-memory stand-in for the queue and the snapshot of modules/shift-activity. */
export function createFakeActivityBridge({ clock, createId }: BridgeServices): {
  bridge: ActivityBridge;
  lockScreen: LockScreen;
} {
  const listeners = new Set<() => void>();
  let actionFiles: ActionFile[] = [];
  let snapshotJson: string | null = null;
  let queuedAtMs = 0;
  let isTimerAllowed = true;

  function queueFile(createJson: (actionId: string) => string): void {
    queuedAtMs = Math.max(clock.getNowMs(), queuedAtMs + 1);
    const actionId = `${queuedAtMs}-${createId()}`;
    actionFiles = [...actionFiles, { actionId, json: createJson(actionId) }];
    listeners.forEach((listener) => listener());
  }

  function queueAction(fields: ActionFields): void {
    const tap = { schemaVersion: 2, occurredAtMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
    queueFile((actionId) => JSON.stringify({ ...tap, ...fields, actionId }));
  }

  function getShift(): ShiftReference | undefined {
    let shift: ShiftReference | undefined = parseJson(
      snapshotJson,
      storedSnapshotSchema,
    )?.runningShift;
    for (const { json } of actionFiles) {
      const action = parseJson(json, queuedActionSchema);
      if (action?.kind === 'start') shift ??= action;
      else if (action?.shiftId === shift?.shiftId) shift = undefined;
    }
    return shift;
  }

  return {
    bridge: {
      listPendingActions: async () => actionFiles,
      async acknowledgeActions(actionIds) {
        actionFiles = actionFiles.filter(({ actionId }) => !actionIds.includes(actionId));
      },
      readSnapshot: async () => snapshotJson,
      async writeSnapshot(json) {
        snapshotJson = json;
      },
      isLockScreenTimerAllowed: async () => isTimerAllowed,
      addListener(_eventName, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    },
    lockScreen: {
      getShift,
      tapStart() {
        const job = parseJson(snapshotJson, storedSnapshotSchema)?.startJob;
        if (!job || getShift()) return;
        queueAction({ kind: 'start', shiftId: createId(), jobId: job.jobId, roleId: job.roleId });
      },
      tapEnd(shift = getShift()) {
        if (shift) queueAction({ kind: 'end', shiftId: shift.shiftId, jobId: shift.jobId });
      },
      setTimerAllowed(isAllowed) {
        isTimerAllowed = isAllowed;
      },
      queueUnreadableAction: () => queueFile(() => '{"schemaVersion":'),
    },
  };
}
