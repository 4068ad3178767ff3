import type { ShiftActivity } from '@/features/clock/domain/shiftActivity.types';
import { createDeviceShiftActivity } from '@/features/clock/infrastructure/deviceShiftActivity';

import {
  type BridgeServices,
  createFakeActivityBridge,
  type LockScreen,
} from './activity/activityBridge.fake';

/** The phone's adapter over an in-memory native module. `lockScreen` taps the native views. */
export function createFakeShiftActivity(
  services: BridgeServices,
): ShiftActivity & { lockScreen: LockScreen } {
  const { bridge, lockScreen } = createFakeActivityBridge(services);
  return { ...createDeviceShiftActivity(bridge), lockScreen };
}
