import type { Notifier, ReminderNotification } from '@/features/clock/domain/notifier.types';

interface InMemoryNotifier extends Notifier {
  listReminders(): readonly ReminderNotification[];
  /** Taps `reminder`, or else the next pending one. Without a listener, the tap waits for one. */
  tapReminder(reminder?: ReminderNotification): void;
}

/** Keeps the reminders in memory and shows nothing. */
export function createInMemoryNotifier(isPermissionGranted = true): InMemoryNotifier {
  let pendingReminders: readonly ReminderNotification[] = [];
  let tapListener: ((data: unknown) => void) | undefined;
  let unreceivedTap: ReminderNotification | undefined;

  return {
    hasPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    schedule: async () => undefined,
    cancel: async () => undefined,
    async replaceReminders(reminders) {
      pendingReminders = reminders;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (unreceivedTap) listener(unreceivedTap.data);
      unreceivedTap = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    listReminders: () => pendingReminders,
    tapReminder(reminder = pendingReminders[0]) {
      if (tapListener) tapListener(reminder?.data);
      else unreceivedTap = reminder;
    },
  };
}
