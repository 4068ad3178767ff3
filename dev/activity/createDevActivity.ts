import { requireOptionalNativeModule } from 'expo';

import type { Files } from '@/core/files.types';
import { createDeviceShiftActivity } from '@/features/clock/infrastructure/deviceShiftActivity';
import { SHIFT_ACTIVITY_MODULE_NAME } from '@/features/clock/infrastructure/shiftActivityModule';
import type { BaseServices, Services } from '@/services/services.types';

import type { DevAction } from '../dev.types';
import { createInMemoryNotifier } from '../notifier.fake';
import { createFakeShiftActivity } from '../shiftActivity.fake';

interface DevActivity extends Pick<Services, 'shiftActivity' | 'notifier'> {
  actions: DevAction[];
}

/** A development build has the native module. Expo Go and the browser get stand-ins. */
export async function createDevActivity(
  services: BaseServices,
  files: Files,
): Promise<DevActivity> {
  if (requireOptionalNativeModule(SHIFT_ACTIVITY_MODULE_NAME)) {
    // expo-notifications reports an error when Expo Go imports it.
    const { createDeviceNotifier } = await import('@/features/clock/infrastructure/deviceNotifier');
    return {
      shiftActivity: createDeviceShiftActivity(),
      notifier: createDeviceNotifier(files),
      actions: [],
    };
  }

  const { lockScreen, ...shiftActivity } = createFakeShiftActivity(services);
  const notifier = createInMemoryNotifier();
  return {
    shiftActivity,
    notifier,
    actions: [
      { label: 'Tap Start on the widget', run: () => lockScreen.tapStart() },
      { label: 'Tap End on the lock screen', run: () => lockScreen.tapEnd() },
      { label: 'Queue an unreadable action', run: () => lockScreen.queueUnreadableAction() },
      { label: 'Turn off the lock-screen timer', run: () => lockScreen.setTimerAllowed(false) },
      { label: 'Tap the next reminder', run: () => notifier.tapReminder() },
    ],
  };
}
