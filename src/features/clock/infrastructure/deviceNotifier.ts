import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { KeyValueStorage } from '@/core/storage/storage.types';

import type { Notifier } from '../domain/notifier.types';
import { loadShiftActivityModule } from './shiftActivityModule';

/** Android reports "denied" both before the first prompt and after a refusal. */
const HAS_PROMPTED_KEY = 'shiftjar/notifications/hasPrompted';

async function requestPermission(storage: KeyValueStorage): Promise<boolean> {
  const { granted, status } = await getPermissionsAsync();
  if (granted) return true;
  if (status === 'denied' && (await storage.getItem(HAS_PROMPTED_KEY))) return false;

  await storage.setItem(HAS_PROMPTED_KEY, 'true');
  const response = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return response.granted;
}

/**
 * The reminder is scheduled through our own module, as the widget does it. An End with the app
 * closed runs no JavaScript, so it could not cancel an Android alarm set by expo-notifications.
 */
export function createDeviceNotifier(storage: KeyValueStorage): Notifier {
  const nativeModule = loadShiftActivityModule();
  return {
    requestPermission: () => requestPermission(storage),
    schedule: ({ fireAtMs, title, body }) => nativeModule.scheduleReminder(fireAtMs, title, body),
    cancel: () => nativeModule.cancelReminder(),
  };
}
