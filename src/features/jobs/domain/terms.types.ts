import { z } from 'zod';

import {
  contractOvertimeSchema,
  jobOptionSchema,
} from '@/features/regions/domain/overtimeSettings.types';
import { listRuleSets } from '@/features/regions/domain/ruleSets';
import { calendarDateSchema } from '@/utils/calendarDate';
import { minuteOfDaySchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';

export const percentSchema = z.number().min(0);

export const ruleSetIdSchema = z
  .string()
  .refine((ruleSetId) => listRuleSets().some(({ id }) => id === ruleSetId), {
    error: ({ input }) => `ruleSetId must name a bundled rule set, received "${input}"`,
  });

/** A window whose start equals its end covers the whole day. */
const windowShape = { startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema };

const differentialSchema = z.discriminatedUnion('kind', [
  z.object({ ...windowShape, kind: z.literal('flat'), amountCents: centsSchema }),
  z.object({ ...windowShape, kind: z.literal('pct'), percent: percentSchema }),
]);
export type Differential = z.infer<typeof differentialSchema>;

export const payPeriodKindSchema = z.enum(['weekly', 'biweekly', 'semimonthly', 'monthly']);
export type PayPeriodKind = z.infer<typeof payPeriodKindSchema>;

export const distanceUnitSchema = z.enum(['mi', 'km']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

const monthPaydaySchema = z.object({
  /** Months from the month in which the period starts. */
  monthOffset: z.int().min(0),
  /** A month that is too short pays on its last day, so 31 always means the last day. */
  dayOfMonth: z.int().min(1).max(31),
});
export type MonthPayday = z.infer<typeof monthPaydaySchema>;

/** `periodAnchor` is the first day of any one pay period, and of a 14-day workweek. */
const anchorShape = { periodAnchor: calendarDateSchema };

const payScheduleSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['weekly', 'biweekly']),
    ...anchorShape,
    /** Days from a period's last day to its payday. */
    paydayOffsetDays: z.int(),
  }),
  z.object({
    kind: z.literal('semimonthly'),
    ...anchorShape,
    firstHalfPayday: monthPaydaySchema,
    secondHalfPayday: monthPaydaySchema,
  }),
  z.object({ kind: z.literal('monthly'), ...anchorShape, payday: monthPaydaySchema }),
]);
export type PaySchedule = z.infer<typeof payScheduleSchema>;

/** Everything about a job, other than its rates, that can change on a date. */
export const termsSchema = z.object({
  // These decide overtime, so a workweek takes them from its first day.
  ruleSetId: ruleSetIdSchema,
  /** A city, county, state or age band of the rule set. */
  variantId: z.string().optional(),
  options: z.array(jobOptionSchema),
  /** 0 is Sunday. */
  workweekStartDay: z.int().min(0).max(6),
  /** Start of the employer's fixed 24-hour workday. Absent: a shift belongs to its start day. */
  workdayStartMinute: minuteOfDaySchema.optional(),
  contractOvertime: contractOvertimeSchema.optional(),

  tipped: z.boolean(),
  paySchedule: payScheduleSchema,
  roundingMinutes: z.literal([0, 5, 6, 15]),
  roundingMode: z.enum(['nearest', 'down', 'up']),
  /** Deducted once per shift. */
  mealDeductionCents: centsSchema,
  autoMealBreak: z.object({ minutes: z.int().positive(), afterMinutes: z.int().min(0) }).optional(),
  wageSupplementPercent: percentSchema.optional(),
  nightDifferential: differentialSchema.optional(),
  weekendDifferential: differentialSchema.optional(),
  holidayDifferential: differentialSchema.optional(),
  /** A percentage of each shift's sales. */
  commission: z.object({ percent: percentSchema, mode: z.enum(['added', 'greaterOf']) }).optional(),
  deliveryRateCents: centsSchema.optional(),
  /** Reimbursement per `unit`. `rateCents` may have a fraction. */
  distanceRate: z.object({ rateCents: z.number().min(0), unit: distanceUnitSchema }).optional(),
  /** How card tips reach the user. Absent, like `tipOutSource`, until the user has said. */
  tipPaymentMethod: z.enum(['afterShift', 'paycheck']).optional(),
  tipOutSource: z.enum(['cash', 'cardTips']).optional(),
  cardFeePercent: percentSchema.optional(),
});
export type Terms = z.infer<typeof termsSchema>;
export type TermName = keyof Terms;

/** Holds only what changes on its date, so that moving or removing it affects no other change. */
export const termChangeSchema = z.object({
  effectiveFrom: calendarDateSchema,
  ...termsSchema.omit({ options: true }).partial().shape,
  /** Each option that is turned on or off. */
  optionChanges: z.partialRecord(jobOptionSchema, z.boolean()).optional(),
  /** The optional terms that end. */
  removedTerms: z.array(termsSchema.keyof()).optional(),
});
export type TermChange = z.infer<typeof termChangeSchema>;
