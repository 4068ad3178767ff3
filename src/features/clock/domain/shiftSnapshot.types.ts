import { z } from 'zod';

import { deriveRoleId } from '@/features/jobs/domain/roles';
import { instantSchema } from '@/utils/localTime';

export const snapshotShiftSchema = z.object({
  shiftId: z.string(),
  jobId: z.string(),
  title: z.string(),
  startMs: instantSchema,
  isOnBreak: z.boolean(),
});
export type SnapshotShift = z.infer<typeof snapshotShiftSchema>;

export const snapshotJobSchema = z.object({
  jobId: z.string(),
  roleId: z.string(),
  title: z.string(),
});
export type SnapshotJob = z.infer<typeof snapshotJobSchema>;

/** Native resources follow the phone's language, so text in the app's language is passed in. */
export const snapshotLabelsSchema = z.object({
  start: z.string(),
  end: z.string(),
  onClock: z.string(),
  onBreak: z.string(),
  offClock: z.string(),
  noJob: z.string(),
  openToConfirm: z.string(),
  reminderTitle: z.string(),
  shiftChannel: z.string(),
  reminderChannel: z.string(),
});
export type SnapshotLabels = z.infer<typeof snapshotLabelsSchema>;

/** The state of the native views. They apply the pending actions to it while the app is closed. */
export const shiftSnapshotSchema = z.object({
  runningShift: snapshotShiftSchema.optional(),
  /** The job and role that Start uses. Absent when no job can take a shift. */
  startJob: snapshotJobSchema.optional(),
  staleAfterMs: z.int(),
  labels: snapshotLabelsSchema,
});
export type ShiftSnapshot = z.infer<typeof shiftSnapshotSchema>;

const version1JobSchema = snapshotJobSchema
  .omit({ roleId: true })
  .extend({ role: z.string().optional() })
  .transform(({ role, ...job }): SnapshotJob => ({ ...job, roleId: deriveRoleId(role) }));

/** Also reads the snapshot that an earlier release left. */
export const storedSnapshotSchema = shiftSnapshotSchema.extend({
  startJob: z.union([snapshotJobSchema, version1JobSchema]).optional(),
});
