import type { ComponentType } from 'react';

import type { AppLifecycle } from '@/core/appLifecycle.types';
import type { Clock } from '@/core/clock';
import type { DeviceLocale } from '@/core/deviceLocale.types';
import type { Files } from '@/core/files.types';
import type { KeyValueStorage } from '@/core/storage/storage.types';
import type { SystemUiTracker } from '@/core/systemUi';
import type { Database } from '@/database/database.types';
import type { Cipher, SecretStore } from '@/features/backup/domain/encryption.types';
import type { Billing } from '@/features/billing/domain/billing.types';
import type { Notifier } from '@/features/clock/domain/notifier.types';
import type { ShiftActivity } from '@/features/clock/domain/shiftActivity.types';
import type { Authenticator } from '@/features/lock/domain/authenticator.types';
import type { PdfPrinter } from '@/features/reports/domain/pdfPrinter.types';
import type { Settings } from '@/features/settings/domain/settings.types';
import type { CalendarDate } from '@/utils/calendarDate';
import type { LocalTime } from '@/utils/localTime';

import type { PhotoCapture } from './photoCapture.types';

/** The picker is open while it is mounted. It changes only the part of `value` that `mode` names. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: LocalTime;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (value: LocalTime) => void;
  onCancel: () => void;
}

/** Services that need no phone hardware and no native code of our own. */
export interface BaseServices {
  clock: Clock;
  createId(): string;
  getDeviceLocale(): DeviceLocale;
  lifecycle: AppLifecycle;
  /** For values that belong to this phone and stay out of backups. Records go in `database`. */
  storage: KeyValueStorage;
  database: Database;
  systemUi: SystemUiTracker;
  playSuccessHaptic(): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Everything outside the JavaScript process. Each entry point passes its own set to `App`. */
export interface Services extends BaseServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: Files;
  photoCapture: PhotoCapture;
  pdfPrinter: PdfPrinter;
  cipher: Cipher;
  secretStore: SecretStore;
  authenticator: Authenticator;
  /** Opens the share sheet. It resolves in the same way when the user cancels. */
  shareText(message: string): Promise<void>;
  /** Themes what the system draws for the app, such as pickers and the share sheet. */
  setNativeTheme(themeMode: Settings['themeMode']): void;
  billing: Billing;
  shiftActivity: ShiftActivity;
  notifier: Notifier;
}

/** The services that Expo's own modules provide on a phone, in Expo Go too. */
export type ExpoServices = Omit<
  Services,
  keyof BaseServices | 'billing' | 'shiftActivity' | 'notifier'
>;
