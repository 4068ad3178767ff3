import { z } from 'zod';

import { poolMethodSchema, roleIdSchema, tipOutRuleSchema } from '@/features/jobs/domain/job.types';
import { distanceUnitSchema } from '@/features/jobs/domain/terms.types';
import { calendarDateSchema } from '@/utils/calendarDate';
import { instantSchema, MINUTES_PER_DAY, utcOffsetSchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

const breakSchema = z.object({ startMs: instantSchema, endMs: instantSchema, paid: z.boolean() });
export type Break = z.infer<typeof breakSchema>;

export const clockTimeSchema = z.object({
  kind: z.literal('clock'),
  startMs: instantSchema,
  endMs: instantSchema,
  /** The IANA zone where the shift was worked. Calculations use the stored offsets instead. */
  timeZone: z.string(),
  startOffsetMinutes: utcOffsetSchema,
  endOffsetMinutes: utcOffsetSchema,
  /** The instant from which `endOffsetMinutes` applies. Present only when the offsets differ. */
  offsetChangeMs: instantSchema.optional(),
  breaks: z.array(breakSchema),
});
export type ClockTime = z.infer<typeof clockTimeSchema>;
export type PunchKey = 'startMs' | 'endMs';
/** The start and end of a shift or a break. */
export type TimeInterval = Pick<ClockTime, PunchKey>;

/** The user gave only the hours, so the shift has no clock times to show or export. */
const durationTimeSchema = z.object({
  kind: z.literal('duration'),
  workedMinutes: z.int().min(0).max(MINUTES_PER_DAY),
});

/** An imported shift whose file gave no hours. It earns no wages and has no hourly figure. */
const unknownTimeSchema = z.object({ kind: z.literal('unknown') });

const shiftTimeSchema = z.discriminatedUnion('kind', [
  clockTimeSchema,
  durationTimeSchema,
  unknownTimeSchema,
]);
export type ShiftTime = z.infer<typeof shiftTimeSchema>;

/** A copy of a job's rule with its suggested amount, so that later rule changes leave it alone. */
const tipOutItemSchema = z.object({
  rule: tipOutRuleSchema,
  /** Sales in `rule.salesCategory`. */
  categorySalesCents: centsSchema.optional(),
  amountCents: centsSchema,
});
export type TipOutItem = z.infer<typeof tipOutItemSchema>;

export const tipPoolSchema = z.object({
  totalCents: centsSchema,
  method: poolMethodSchema,
  /** The user's hours or points, by `method`. */
  ownUnits: z.number().min(0),
  /** The whole team's hours or points, the user's included. */
  teamUnits: z.number().positive(),
  shareCents: centsSchema,
  /** True when the user's own tips went into the pool. */
  includesOwnTips: z.boolean(),
});
export type TipPool = z.infer<typeof tipPoolSchema>;

/** The photo's file is `<id>.jpg` in the photo directory, so no absolute path is stored. */
export const photoSchema = z.object({ id: recordIdSchema, takenAtMs: instantSchema });
export type Photo = z.infer<typeof photoSchema>;

/** From `startMs`, the rest of a shift with clock times is worked in `roleId`. */
const roleChangeSchema = z.object({ startMs: instantSchema, roleId: roleIdSchema });
export type RoleChange = z.infer<typeof roleChangeSchema>;

/** The fields that a user can edit. */
const shiftValuesSchema = z.object({
  jobId: recordIdSchema,
  /** The role at the start. */
  roleId: roleIdSchema,
  /** Oldest first. */
  roleChanges: z.array(roleChangeSchema),
  /** The local day of the unrounded start. */
  date: calendarDateSchema,
  time: shiftTimeSchema,
  isRestDay: z.boolean(),
  /** The user says that the employer gave no such break. Absent means false. */
  missedMealBreak: z.boolean().optional(),
  missedRestBreak: z.boolean().optional(),
  cashTipsCents: centsSchema,
  cardTipsCents: centsSchema,
  /** True when `cardTipsCents` is an imported total that may include cash. */
  hasUnsplitTips: z.boolean().optional(),
  salesCents: centsSchema.optional(),
  tipOutCents: centsSchema,
  tipOutOverridden: z.boolean(),
  tipOutItems: z.array(tipOutItemSchema),
  pool: tipPoolSchema.optional(),
  serviceChargeCents: centsSchema,
  deliveryCount: z.int().min(0).optional(),
  distance: z.object({ value: z.number().min(0), unit: distanceUnitSchema }).optional(),
  section: z.string(),
  notes: z.string(),
  photos: z.array(photoSchema),
});
export type ShiftValues = z.infer<typeof shiftValuesSchema>;

/** One changed field of one save. The values are locale-independent, and empty when unset. */
const editEntrySchema = z.object({
  editedAtMs: instantSchema,
  field: z.string(),
  oldValue: z.string(),
  newValue: z.string(),
  /** False for the first entry of a value. */
  isCorrection: z.boolean(),
  /** True for a change made before the shift ended. */
  isWhileRunning: z.boolean().optional(),
  /** Identifies the import that made the change. */
  importId: recordIdSchema.optional(),
});
export type EditEntry = z.infer<typeof editEntrySchema>;

/** How the current value of a start or an end was recorded. */
const punchSourceSchema = z.object({
  kind: z.enum(['punch', 'lockScreen', 'manual', 'import', 'unknown']),
  /** When a `manual` or `import` time was entered, if that is known. */
  enteredAtMs: instantSchema.optional(),
});
export type PunchSource = z.infer<typeof punchSourceSchema>;

/** Everything that an import can change in a stored shift. */
export const importSnapshotSchema = shiftValuesSchema.omit({ photos: true }).extend({
  startSource: punchSourceSchema,
  endSource: punchSourceSchema,
  tipsEnteredAtMs: instantSchema.optional(),
});

/** A completed shift. */
export const shiftSchema = shiftValuesSchema.extend({
  id: recordIdSchema,
  createdAtMs: instantSchema,
  updatedAtMs: instantSchema,
  startedRetroactively: z.boolean(),
  startSource: punchSourceSchema,
  endSource: punchSourceSchema,
  /** When the user first entered tips, or said that there were none. */
  tipsEnteredAtMs: instantSchema.optional(),
  /** True from an End that totalled running tips until the editor first saves the shift. */
  hasProvisionalTips: z.boolean().optional(),
  /** The questions about this shift that Pay does not ask again. */
  answeredQuestions: z.array(z.enum(['mealBreak', 'shortBreaks', 'timeOfDay'])).optional(),
  /** Identifies the import that created the shift. */
  importId: recordIdSchema.optional(),
  /** What the latest import that changed the shift replaced, for its undo. */
  beforeImport: importSnapshotSchema.optional(),
  history: z.array(editEntrySchema),
});
export type Shift = z.infer<typeof shiftSchema>;

const runningTipSchema = z.object({
  id: recordIdSchema,
  kind: z.enum(['cash', 'card']),
  amountCents: centsSchema,
  enteredAtMs: instantSchema,
});
export type RunningTip = z.infer<typeof runningTipSchema>;

/** The shift on the clock. Ending it creates a `Shift` with the same id. */
export const runningShiftSchema = z.object({
  id: recordIdSchema,
  jobId: recordIdSchema,
  /** The role at the start. */
  roleId: roleIdSchema,
  /** Oldest first. */
  roleChanges: z.array(roleChangeSchema),
  startMs: instantSchema,
  timeZone: z.string(),
  startOffsetMinutes: utcOffsetSchema,
  /** Completed breaks. */
  breaks: z.array(breakSchema),
  /** Present while the user is on a break. */
  breakStartMs: instantSchema.optional(),
  /** Oldest first. */
  tips: z.array(runningTipSchema).optional(),
  /** Corrections made while it runs. The completed shift's history starts with them. */
  history: z.array(editEntrySchema).optional(),
  createdAtMs: instantSchema,
  startedRetroactively: z.boolean(),
  startSource: punchSourceSchema,
});
export type RunningShift = z.infer<typeof runningShiftSchema>;
