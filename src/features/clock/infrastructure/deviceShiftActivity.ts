import { parseJson } from '@/utils/json';

import { type PendingAction, queuedActionSchema } from '../domain/shiftAction.types';
import type { ShiftActivity } from '../domain/shiftActivity.types';
import { storedSnapshotSchema } from '../domain/shiftSnapshot.types';
import {
  type ActionFile,
  loadShiftActivityModule,
  type ShiftActivityModule,
} from './shiftActivityModule';

export type ActivityBridge = Pick<
  ShiftActivityModule,
  | 'listPendingActions'
  | 'acknowledgeActions'
  | 'readSnapshot'
  | 'writeSnapshot'
  | 'isLockScreenTimerAllowed'
  | 'addListener'
>;

function parseActionFile({ actionId, json }: ActionFile): PendingAction {
  return {
    actionId,
    queuedAtMs: Number.parseInt(actionId, 10),
    action: parseJson(json, queuedActionSchema),
  };
}

export function createDeviceShiftActivity(
  bridge: ActivityBridge = loadShiftActivityModule(),
): ShiftActivity {
  return {
    async listPendingActions() {
      const pendingActions = (await bridge.listPendingActions()).map(parseActionFile);
      return pendingActions.sort((first, second) => first.queuedAtMs - second.queuedAtMs);
    },
    acknowledgeActions: (actionIds) => bridge.acknowledgeActions(actionIds),
    readSnapshot: async () => parseJson(await bridge.readSnapshot(), storedSnapshotSchema),
    writeSnapshot: (snapshot) => bridge.writeSnapshot(JSON.stringify(snapshot)),
    isLockScreenTimerAllowed: () => bridge.isLockScreenTimerAllowed(),
    subscribe(listener) {
      const subscription = bridge.addListener('onActionQueued', listener);
      return () => subscription.remove();
    },
  };
}
