import { z } from 'zod';

import { instantSchema, minuteOfDaySchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

export const LANGUAGES = ['en', 'es', 'fr', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SHIFTS_VIEWS = ['list', 'calendar'] as const;

export const THEME_MODES = ['system', 'light', 'dark'] as const;

const reminderSettingsSchema = z.object({
  tipsEnabled: z.boolean(),
  /** The workdays that get the tips reminder. 0 is Sunday. */
  tipsWeekdays: z.array(z.int().min(0).max(6)),
  tipsMinuteOfDay: minuteOfDaySchema,
  paydayEnabled: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** The column choices of an import, for the next file with the same headers. */
const importLayoutSchema = z.object({
  headersKey: z.string(),
  /** The field of each column. Null: not imported. */
  fields: z.array(z.string().nullable()),
  answers: z.record(z.string(), z.boolean().optional()),
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

export const settingsSchema = z.object({
  /** Absent: follow the phone's language. */
  language: z.enum(LANGUAGES).optional(),
  themeMode: z.enum(THEME_MODES),
  lockEnabled: z.boolean(),
  /** The job that Start clocks in to. */
  activeJobId: recordIdSchema.optional(),
  /** The job that stays usable on the free tier when there are several. */
  freeTierJobId: recordIdSchema.optional(),
  /** The view that the Shifts tab opens in. Absent: the list. */
  shiftsView: z.enum(SHIFTS_VIEWS).optional(),
  reminders: reminderSettingsSchema.optional(),
  reminderOfferAnswered: z.boolean().optional(),
  timerOffNoticeDismissed: z.boolean().optional(),
  /** Latest first. */
  importLayouts: z.array(importLayoutSchema).optional(),
  workerName: z.string().optional(),
  workerAddress: z.string().optional(),
  lastBackupAtMs: instantSchema.optional(),
  backupReminderDismissedAtMs: instantSchema.optional(),
  /** The `damageIds` that the user has recovered or dismissed. */
  dismissedDamage: z.array(z.string()).optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { themeMode: 'system', lockEnabled: false };
