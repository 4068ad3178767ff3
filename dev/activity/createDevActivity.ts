import { requireOptionalNativeModule } from 'expo';

import type { Notifier } from '@/features/clock/domain/notifier.types';
import { createDeviceShiftActivity } from '@/features/clock/infrastructure/deviceShiftActivity';
import { SHIFT_ACTIVITY_MODULE_NAME } from '@/features/clock/infrastructure/shiftActivityModule';
import type { BaseServices, Services } from '@/services/services.types';

import type { DevAction } from '../dev.types';
import { createFakeShiftActivity } from '../shiftActivity.fake';

interface DevActivity extends Pick<Services, 'shiftActivity' | 'notifier'> {
  actions: DevAction[];
}

const DISABLED_NOTIFIER: Notifier = {
  requestPermission: async () => false,
  schedule: async () => undefined,
  cancel: async () => undefined,
};

/** A development build has the native module. Expo Go and the browser get stand-ins. */
export async function createDevActivity(services: BaseServices): Promise<DevActivity> {
  if (requireOptionalNativeModule(SHIFT_ACTIVITY_MODULE_NAME)) {
    // expo-notifications reports an error when Expo Go imports it.
    const { createDeviceNotifier } = await import('@/features/clock/infrastructure/deviceNotifier');
    return {
      shiftActivity: createDeviceShiftActivity(),
      notifier: createDeviceNotifier(services.storage),
      actions: [],
    };
  }

  const { lockScreen, ...shiftActivity } = createFakeShiftActivity(services);
  return {
    shiftActivity,
    notifier: DISABLED_NOTIFIER,
    actions: [
      { label: 'Tap Start on the widget', run: () => lockScreen.tapStart() },
      { label: 'Tap End on the lock screen', run: () => lockScreen.tapEnd() },
      { label: 'Queue an unreadable action', run: () => lockScreen.queueUnreadableAction() },
    ],
  };
}
