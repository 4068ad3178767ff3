import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Files } from '@/core/files.types';

import type { Notifier, ReminderNotification } from '../domain/notifier.types';
import { loadShiftActivityModule } from './shiftActivityModule';

/**
 * Android reports "denied" both before the first prompt and after a refusal. This file tells them
 * apart. Android's backup restores the key-value store after a reinstall, but not the file.
 */
const PROMPT_MARKER_PATH = 'notification-prompt-shown';
const CHANNEL_ID = 'reminders';
const IDENTIFIER_PREFIX = 'reminder/';

async function requestPermission(files: Files): Promise<boolean> {
  const { granted, status } = await getPermissionsAsync();
  if (granted) return true;
  const markerUri = files.getDocumentUri(PROMPT_MARKER_PATH);
  if (status === 'denied' && files.getSizeBytes(markerUri) !== null) return false;

  files.writeBytes(markerUri, Uint8Array.of(1));
  const response = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return response.granted;
}

/** Any change to a reminder changes its identifier, so an unchanged one is not scheduled again. */
function getIdentifier({ fireAtMs, title, body, data }: ReminderNotification): string {
  return IDENTIFIER_PREFIX + [fireAtMs, ...Object.values(data), title, body].join('/');
}

async function replaceReminders(
  reminders: readonly ReminderNotification[],
  channelName: string,
): Promise<void> {
  const expectedIds = reminders.map(getIdentifier);
  // On iOS the list also has the stale-shift notification, which must stay.
  const pendingIds = (await getAllScheduledNotificationsAsync())
    .map(({ identifier }) => identifier)
    .filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX));
  for (const identifier of pendingIds) {
    if (!expectedIds.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }

  if (Platform.OS === 'android' && reminders.length > 0) {
    const importance = AndroidImportance.DEFAULT;
    await setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
  }
  for (const reminder of reminders) {
    const identifier = getIdentifier(reminder);
    if (pendingIds.includes(identifier)) continue;
    const { fireAtMs, ...content } = reminder;
    await scheduleNotificationAsync({
      identifier,
      content: { ...content, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse();
    listener(notification.request.content.data);
  }
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const earlierResponse = getLastNotificationResponse();
  if (earlierResponse) handleResponse(earlierResponse);
  return () => subscription.remove();
}

/**
 * The stale-shift notification goes through our own module, as the widget does it. An End with the
 * app closed runs no JavaScript, so it could not cancel an Android alarm set by expo-notifications.
 */
export function createDeviceNotifier(files: Files): Notifier {
  const nativeModule = loadShiftActivityModule();
  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    requestPermission: () => requestPermission(files),
    schedule: ({ fireAtMs, title, body }) => nativeModule.scheduleReminder(fireAtMs, title, body),
    cancel: () => nativeModule.cancelReminder(),
    replaceReminders,
    subscribeToTaps,
  };
}
