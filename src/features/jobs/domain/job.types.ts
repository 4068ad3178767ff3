import { z } from 'zod';

import { calendarDateSchema } from '@/utils/calendarDate';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

import {
  distanceUnitSchema,
  percentSchema,
  ruleSetIdSchema,
  termChangeSchema,
  termsSchema,
} from './terms.types';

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

export const poolMethodSchema = z.enum(['hours', 'points']);
export type PoolMethod = z.infer<typeof poolMethodSchema>;

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

const rateSchema = z.object({ baseRateCents: centsSchema, cashWageCents: centsSchema.optional() });
export type Rate = z.infer<typeof rateSchema>;

const rateChangeSchema = rateSchema.extend({ effectiveFrom: calendarDateSchema });
export type RateChange = z.infer<typeof rateChangeSchema>;

export const roleIdSchema = z.string().min(1);

const roleSchema = z.object({
  id: roleIdSchema,
  name: z.string().optional(),
  /** A removed role only prices the shifts that were saved with it. */
  archived: z.boolean(),
  /** The first rate, and then its changes, oldest first. Read it with `getRate`. */
  rates: z.tuple([rateSchema], rateChangeSchema),
});
export type Role = z.infer<typeof roleSchema>;

/** A minimum that the user typed. A row with no amounts returns to the bundled minimum. */
export const typedMinimumSchema = z.object({
  /** Absent: since the job began. */
  effectiveFrom: calendarDateSchema.optional(),
  /** The row applies only while the job has this rule set. */
  ruleSetId: ruleSetIdSchema,
  /** Absent: every role. */
  roleId: roleIdSchema.optional(),
  /** `reduced` replaces the bundled minimum. `local` applies while it is the higher. */
  kind: z.enum(['local', 'reduced']),
  minWageCents: centsSchema.optional(),
  minCashWageCents: centsSchema.optional(),
});
export type TypedMinimum = z.infer<typeof typedMinimumSchema>;

export const jobSchema = z.object({
  id: recordIdSchema,
  name: z.string().min(1),
  employer: z.string(),
  employerAddress: z.string().optional(),
  currency: currencySchema,
  /** The first terms, and then their changes, oldest first. Read them with `getTerms`. */
  terms: z.tuple([termsSchema], termChangeSchema),
  roles: z.tuple([roleSchema], roleSchema),
  /** Oldest first. Read them with `findTypedMinimum`. */
  minimums: z.array(typedMinimumSchema),
  /** True until the user has chosen the state or variant of the job's rule set. */
  needsRegionReview: z.boolean().optional(),
  /** True until the user has answered the option question of the job's rule set. */
  needsOptionAnswer: z.boolean().optional(),
  /** The user has said that a shift belongs to the day on which it starts. */
  isWorkdayConfirmed: z.boolean().optional(),
  /** Added to the bundled holidays. */
  holidays: z.array(calendarDateSchema),
  specialHolidays: z.array(calendarDateSchema),
  removedHolidays: z.array(calendarDateSchema),
  confirmedHolidayYears: z.array(z.int()).optional(),
  /** The holidays whose proposed pay the user has accepted or declined. */
  answeredHolidayPayDates: z.array(calendarDateSchema).optional(),
  tipOutRules: z.array(tipOutRuleSchema),
  poolMethod: poolMethodSchema.optional(),
  tracksServiceCharge: z.boolean(),
  /** Present when the job records distance driven. */
  distanceUnit: distanceUnitSchema.optional(),
  /** Whether a stub lists meals among its deductions. Absent until the user has said. */
  isMealDeductionListed: z.boolean().optional(),
  /** The user's own estimate of payroll deductions, used until a stub has a net amount. */
  deductionPercent: percentSchema.max(100).optional(),
  archived: z.boolean(),
});
export type Job = z.infer<typeof jobSchema>;
