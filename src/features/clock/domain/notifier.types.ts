interface Reminder {
  fireAtMs: number;
  title: string;
  body: string;
}

/** The app has one local notification: the reminder that a shift is still running. */
export interface Notifier {
  /** Prompts at most once on a phone. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, also one that native code scheduled. */
  schedule(reminder: Reminder): Promise<void>;
  /** Removes the reminder, whether it is scheduled or already delivered. */
  cancel(): Promise<void>;
}
