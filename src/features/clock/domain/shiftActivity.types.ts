import type { PendingAction } from './shiftAction.types';
import type { ShiftSnapshot } from './shiftSnapshot.types';

/** The lock-screen view and the home-screen widget. */
export interface ShiftActivity {
  /** Lists the unacknowledged actions, oldest first. */
  listPendingActions(): Promise<PendingAction[]>;
  /** Deletes the actions from the queue. */
  acknowledgeActions(actionIds: string[]): Promise<void>;
  readSnapshot(): Promise<ShiftSnapshot | undefined>;
  /** Stores `snapshot` and redraws the native views. */
  writeSnapshot(snapshot: ShiftSnapshot): Promise<void>;
  /** False when the user has turned off Live Activities on iOS, or the notification on Android. */
  isLockScreenTimerAllowed(): Promise<boolean>;
  /** Calls `listener` when an action is queued while JavaScript runs, until unsubscribed. */
  subscribe(listener: () => void): () => void;
}
