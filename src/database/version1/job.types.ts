import { z } from 'zod';

import { calendarDateSchema } from '@/utils/calendarDate';

// These schemas name the version 1 fields that the migration reads. The others pass through.

const rateSchema = z.object({
  role: z.string().optional(),
  effectiveFrom: calendarDateSchema,
  baseRateCents: z.int(),
  cashWageCents: z.int().optional(),
  minWageCents: z.int().optional(),
  minCashWageCents: z.int().optional(),
  archived: z.boolean().optional(),
});
export type Version1Rate = z.infer<typeof rateSchema>;

/** Parsing orders the keys, so that equal differentials have equal JSON. */
const differentialSchema = z.object({
  startMinute: z.int(),
  endMinute: z.int(),
  kind: z.string(),
  amountCents: z.int().optional(),
  percent: z.number().optional(),
});

export const version1SettingsSchema = z.object({
  tipped: z.boolean(),
  payPeriod: z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']),
  periodAnchor: calendarDateSchema,
  paydayOffsetDays: z.int(),
  workweekStartDay: z.int(),
  roundingMinutes: z.int(),
  roundingMode: z.string(),
  mealDeductionCents: z.int(),
  autoMealBreak: z.object({ minutes: z.int(), afterMinutes: z.int() }).optional(),
  wageSupplementPercent: z.number().optional(),
  nightDifferential: differentialSchema.optional(),
  weekendDifferential: differentialSchema.optional(),
  holidayDifferential: differentialSchema.optional(),
});
export type Version1Settings = z.infer<typeof version1SettingsSchema>;

export const version1JobSchema = z.looseObject({
  ...version1SettingsSchema.shape,
  /** Oldest first. Each applies through its `endDate`, and the job's own settings after the last. */
  earlierSettings: z
    .array(version1SettingsSchema.extend({ endDate: calendarDateSchema }))
    .default([]),
  ruleSetId: z.string(),
  options: z.array(z.string()),
  rates: z.array(rateSchema),
});
export type Version1Job = z.infer<typeof version1JobSchema>;
