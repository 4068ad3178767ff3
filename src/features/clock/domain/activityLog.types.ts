import { z } from 'zod';

import { runningShiftSchema } from '@/features/shifts/domain/shift.types';
import { calendarDateSchema } from '@/utils/calendarDate';
import { instantSchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

/** An End from outside the app completed the shift, so it has no tips yet. */
const tipsMissingSchema = z.object({
  kind: z.literal('tipsMissing'),
  shiftId: recordIdSchema,
  date: calendarDateSchema,
});
export type TipsMissingNotice = z.infer<typeof tipsMissingSchema>;

/** The clock ran so long that its End may have been late. The shift is saved all the same. */
const longShiftSchema = tipsMissingSchema.extend({ kind: z.literal('longShift') });
export type LongShiftNotice = z.infer<typeof longShiftSchema>;

/** The clock stopped with no usable end time. This is the only copy of `shift` until one is given. */
const endUnconfirmedSchema = z.object({
  kind: z.literal('endUnconfirmed'),
  shift: runningShiftSchema,
  stoppedAtMs: instantSchema,
});
export type EndUnconfirmedNotice = z.infer<typeof endUnconfirmedSchema>;

/** A Start named an archived job, or a deleted one. The shift was started at `jobId`. */
const jobUnavailableSchema = z.object({
  kind: z.enum(['jobArchived', 'jobDeleted']),
  shiftId: recordIdSchema,
  jobId: recordIdSchema,
});

const actionUnreadableSchema = z.object({
  kind: z.literal('actionUnreadable'),
  queuedAtMs: instantSchema,
});

const activityNoticeSchema = z.discriminatedUnion('kind', [
  tipsMissingSchema,
  longShiftSchema,
  endUnconfirmedSchema,
  jobUnavailableSchema,
  actionUnreadableSchema,
]);
export type ActivityNotice = z.infer<typeof activityNoticeSchema>;

export const activityLogSchema = z.object({
  /** Saved actions that may still be in the native queue. They are never applied twice. */
  appliedActionIds: z.array(z.string()),
  /** The unresolved notices that Today shows, oldest first. */
  notices: z.array(activityNoticeSchema),
  /** The clock as it was at the latest End, which Resume restores. */
  lastEnd: z.object({ shift: runningShiftSchema, endedAtMs: instantSchema }).optional(),
});
export type ActivityLog = z.infer<typeof activityLogSchema>;

export const EMPTY_ACTIVITY_LOG: ActivityLog = { appliedActionIds: [], notices: [] };
