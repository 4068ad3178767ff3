import { z } from 'zod';

import { roleIdSchema } from '@/features/jobs/domain/job.types';
import { deriveRoleId } from '@/features/jobs/domain/roles';
import { instantSchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

/** The largest instant that fits the 13 digits of an action's file name. */
const MAX_INSTANT_MS = 10 ** 13 - 1;

/** A tap on the lock screen or a widget, as Swift and Kotlin write it. */
export const shiftActionSchema = z.object({
  schemaVersion: z.literal(2),
  actionId: z.string(),
  kind: z.enum(['start', 'end']),
  shiftId: recordIdSchema,
  jobId: recordIdSchema,
  /** Present on a start. */
  roleId: roleIdSchema.optional(),
  occurredAtMs: instantSchema.min(0).max(MAX_INSTANT_MS),
  timeZone: z.string(),
});
export type ShiftAction = z.infer<typeof shiftActionSchema>;

const version1ActionSchema = shiftActionSchema
  .omit({ roleId: true })
  .extend({ schemaVersion: z.literal(1), role: z.string().optional() })
  .transform(({ role, ...action }): ShiftAction => ({
    ...action,
    schemaVersion: 2,
    roleId: deriveRoleId(role),
  }));

/** Also reads an action that an earlier release left in the queue. */
export const queuedActionSchema = z.union([shiftActionSchema, version1ActionSchema]);

/** One file of the native queue. */
export interface PendingAction {
  /** The file's base name, `<queuedAtMs>-<uuid>`. */
  actionId: string;
  /** Increases with each action, even when the phone's clock is set back. */
  queuedAtMs: number;
  /** Undefined when the file is unreadable. */
  action: ShiftAction | undefined;
}
