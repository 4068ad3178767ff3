import { type NativeModule, requireNativeModule } from 'expo';

export const SHIFT_ACTIVITY_MODULE_NAME = 'ShiftActivity';

export interface ActionFile {
  actionId: string;
  /** Empty when the file cannot be read. */
  json: string;
}

/** The functions of modules/shift-activity. */
export declare class ShiftActivityModule extends NativeModule<{ onActionQueued: () => void }> {
  listPendingActions(): Promise<ActionFile[]>;
  acknowledgeActions(actionIds: string[]): Promise<void>;
  readSnapshot(): Promise<string | null>;
  writeSnapshot(json: string): Promise<void>;
  isLockScreenTimerAllowed(): Promise<boolean>;
  scheduleReminder(fireAtMs: number, title: string, body: string): Promise<void>;
  cancelReminder(): Promise<void>;
}

export function loadShiftActivityModule(): ShiftActivityModule {
  return requireNativeModule<ShiftActivityModule>(SHIFT_ACTIVITY_MODULE_NAME);
}
