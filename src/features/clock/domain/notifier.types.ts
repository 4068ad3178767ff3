interface LocalNotification {
  fireAtMs: number;
  title: string;
  body: string;
}

export interface ReminderNotification extends LocalNotification {
  /** Is passed back when the user taps the notification. */
  data: Record<string, string>;
}

/** iOS keeps 64 pending notifications, and the one about a stale shift needs to be among them. */
export const MAX_REMINDER_COUNT = 63;

/** Local notifications: one about a shift that is still running, and the user's reminders. */
export interface Notifier {
  hasPermission(): Promise<boolean>;
  /** Prompts at most once after an install. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the stale-shift notification, also one that native code scheduled. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the stale-shift notification, whether it is scheduled or already delivered. */
  cancel(): Promise<void>;
  /** Replaces the pending reminders. Android's settings list them under `channelName`. */
  replaceReminders(reminders: readonly ReminderNotification[], channelName: string): Promise<void>;
  /**
   * Calls `listener` with the `data` of each tapped notification, until unsubscribed. A tap that no
   * listener has received, such as the one that launched the app, is passed at once.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
