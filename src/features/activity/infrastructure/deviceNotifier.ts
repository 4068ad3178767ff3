import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { Notifier } from '../domain/notifier.types';
import { loadShiftActivityModule } from './shiftActivityModule';

/** Android reports "denied" both before the first prompt and after a refusal. */
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

async function requestPermission(): Promise<boolean> {
  const { granted, status } = await getPermissionsAsync();
  if (granted) return true;
  if (status === 'denied' && (await AsyncStorage.getItem(HAS_PROMPTED_KEY))) return false;

  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  const response = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return response.granted;
}

/**
 * The reminder is scheduled through our own module, as the widget does it. An End with the app
 * closed runs no JavaScript, so it could not cancel an Android alarm set by expo-notifications.
 */
export function createDeviceNotifier(): Notifier {
  const nativeModule = loadShiftActivityModule();
  return {
    requestPermission,
    schedule: ({ fireAtMs, title, body }) => nativeModule.scheduleReminder(fireAtMs, title, body),
    cancel: () => nativeModule.cancelReminder(),
  };
}
