import { z } from 'zod';

import {
  contractOvertimeSchema,
  jobOptionSchema,
} from '@/features/regions/domain/overtimeSettings.types';
import { listRuleSets } from '@/features/regions/domain/ruleSets';
import { calendarDateSchema } from '@/utils/calendarDate';
import { minuteOfDaySchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

const percentSchema = z.number().min(0);

/** One role's hourly rate from a date. The earliest row also covers earlier dates. */
const rateSchema = z.object({
  role: z.string().optional(),
  effectiveFrom: calendarDateSchema,
  baseRateCents: centsSchema,
  cashWageCents: centsSchema.optional(),
  /** Present only when the user overrides the rule set's minimum. */
  minWageCents: centsSchema.optional(),
  minCashWageCents: centsSchema.optional(),
  /** True on each row of a removed role, which then only prices the shifts saved with it. */
  archived: z.boolean().optional(),
});
export type Rate = z.infer<typeof rateSchema>;

/** A window whose start equals its end covers the whole day. */
const windowShape = { startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema };

const differentialSchema = z.discriminatedUnion('kind', [
  z.object({ ...windowShape, kind: z.literal('flat'), amountCents: centsSchema }),
  z.object({ ...windowShape, kind: z.literal('pct'), percent: percentSchema }),
]);
export type Differential = z.infer<typeof differentialSchema>;

/** `name` is the recipient, such as "Bar", and may be empty. */
const tipOutRuleShape = { id: recordIdSchema, name: z.string() };

export const tipOutRuleSchema = z.discriminatedUnion('kind', [
  z.object({
    ...tipOutRuleShape,
    kind: z.literal('pctSales'),
    percent: percentSchema,
    /** The part of sales that the rule uses, such as "Drinks". Absent for total sales. */
    salesCategory: z.string().optional(),
  }),
  z.object({ ...tipOutRuleShape, kind: z.literal('pctTips'), percent: percentSchema }),
  z.object({ ...tipOutRuleShape, kind: z.literal('fixed'), amountCents: centsSchema }),
]);
export type TipOutRule = z.infer<typeof tipOutRuleSchema>;

export const payPeriodKindSchema = z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']);
export type PayPeriodKind = z.infer<typeof payPeriodKindSchema>;

export const poolMethodSchema = z.enum(['hours', 'points']);
export type PoolMethod = z.infer<typeof poolMethodSchema>;

export const distanceUnitSchema = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

const ruleSetIdSchema = z
  .string()
  .refine((ruleSetId) => listRuleSets().some(({ id }) => id === ruleSetId), {
    error: ({ input }) => `ruleSetId must name a bundled rule set, received "${input}"`,
  });

/** The settings, other than rates, that can change on a date. */
export const paySettingsSchema = z.object({
  tipped: z.boolean(),
  payPeriod: payPeriodKindSchema,
  /** The first day of any one pay period. */
  periodAnchor: calendarDateSchema,
  /** Days from a period's last day to its payday, as `getPayday` counts them. */
  paydayOffsetDays: z.int(),
  /** 0 is Sunday. */
  workweekStartDay: z.int().min(0).max(6),
  roundingMinutes: z.literal([0, 5, 6, 15]),
  roundingMode: z.enum(['nearest', 'down', 'up']),
  /** Deducted once per shift. */
  mealDeductionCents: centsSchema,
  autoMealBreak: z.object({ minutes: z.int().positive(), afterMinutes: z.int().min(0) }).optional(),
  wageSupplementPercent: percentSchema.optional(),
  nightDifferential: differentialSchema.optional(),
  weekendDifferential: differentialSchema.optional(),
  holidayDifferential: differentialSchema.optional(),
});
export type PaySettings = z.infer<typeof paySettingsSchema>;

/** Applies from the day after the previous row's `endDate` through its own. */
const earlierSettingsSchema = paySettingsSchema.extend({ endDate: calendarDateSchema });
export type EarlierSettings = z.infer<typeof earlierSettingsSchema>;

export const jobSchema = z.object({
  id: recordIdSchema,
  name: z.string().min(1),
  employer: z.string(),
  employerAddress: z.string().optional(),
  currency: currencySchema,
  ruleSetId: ruleSetIdSchema,
  options: z.array(jobOptionSchema),
  rates: z.tuple([rateSchema], rateSchema),

  // These are the latest settings. Read those of a date with `getPaySettings`.
  ...paySettingsSchema.shape,
  /** Oldest first. */
  earlierSettings: z.array(earlierSettingsSchema).optional(),
  /** Start of the employer's fixed 24-hour workday. Absent: a shift belongs to its start day. */
  workdayStartMinute: minuteOfDaySchema.optional(),
  contractOvertime: contractOvertimeSchema.optional(),
  holidays: z.array(calendarDateSchema),
  specialHolidays: z.array(calendarDateSchema),
  tipOutRules: z.array(tipOutRuleSchema),
  poolMethod: poolMethodSchema.optional(),
  tracksServiceCharge: z.boolean(),
  /** Present when the job records distance driven. */
  distanceUnit: distanceUnitSchema.optional(),
  archived: z.boolean(),
});
export type Job = z.infer<typeof jobSchema>;
