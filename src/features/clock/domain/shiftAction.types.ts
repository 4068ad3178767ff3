import { z } from 'zod';

import { instantSchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

/** The largest instant that fits the 13 digits of an action's file name. */
const MAX_INSTANT_MS = 10 ** 13 - 1;

/** A tap on the lock screen or a widget, as Swift and Kotlin write it. */
export const shiftActionSchema = z.object({
  schemaVersion: z.literal(1),
  actionId: z.string(),
  kind: z.enum(['start', 'end']),
  shiftId: recordIdSchema,
  jobId: recordIdSchema,
  role: z.string().optional(),
  occurredAtMs: instantSchema.min(0).max(MAX_INSTANT_MS),
  timeZone: z.string(),
});
export type ShiftAction = z.infer<typeof shiftActionSchema>;

/** One file of the native queue. */
export interface PendingAction {
  /** The file's base name, `<queuedAtMs>-<uuid>`. */
  actionId: string;
  /** Increases with each action, even when the phone's clock is set back. */
  queuedAtMs: number;
  /** Undefined when the file is unreadable. */
  action: ShiftAction | undefined;
}
