import { z } from 'zod';

import {
  hoursInput,
  optionalDecimalInput,
  optionalMoneyInput,
  toErrorMessage,
} from '@/core/inputSchemas';
import { roleIdSchema, tipOutRuleSchema } from '@/features/jobs/domain/job.types';
import { distanceUnitSchema } from '@/features/jobs/domain/terms.types';
import { instantSchema, minuteOfDaySchema } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';

import { clockTimeSchema, photoSchema, tipPoolSchema } from '../domain/shift.types';
import { MAX_SHIFT_MINUTES } from '../domain/shiftLimits';

const roleChangeValuesSchema = z.object({
  roleId: roleIdSchema,
  /** A time of day, so that the change follows the shift to another date. */
  startMinute: minuteOfDaySchema,
  /** The stored instant, which has seconds and tells the two repeated hours of a night apart. */
  savedStartMs: instantSchema.optional(),
});
export type RoleChangeValues = z.infer<typeof roleChangeValuesSchema>;

/** The editor's state, with amounts as typed. It accepts any text, so that a draft can hold it. */
export const shiftFormValuesSchema = z.object({
  jobId: recordIdSchema,
  /** The smallest amount that the job's currency has. */
  unitCents: z.int().positive(),
  roleId: roleIdSchema,
  roleChanges: z.array(roleChangeValuesSchema),
  /** `unknown` is like `duration`, but `hours` may stay empty. */
  timeKind: z.enum(['clock', 'duration', 'unknown']),
  /** Unless `timeKind` is `clock`, only the date of its start is used. */
  clockTime: clockTimeSchema,
  hours: z.string(),
  isRestDay: z.boolean(),
  missedMealBreak: z.boolean(),
  missedRestBreak: z.boolean(),
  hasUnsplitTips: z.boolean(),
  cashTips: z.string(),
  cardTips: z.string(),
  sales: z.string(),
  categorySales: z.array(z.object({ category: z.string(), sales: z.string() })),
  tipOutRules: z.array(tipOutRuleSchema),
  /** While false, the tip-out follows `tipOutRules` and `tipOut` is empty. */
  isTipOutTyped: z.boolean(),
  tipOut: z.string(),
  pool: tipPoolSchema.nullable(),
  serviceCharge: z.string(),
  deliveries: z.string(),
  distance: z.string(),
  distanceUnit: distanceUnitSchema.nullable(),
  section: z.string(),
  notes: z.string(),
  photos: z.array(photoSchema),
});
export type ShiftFormValues = z.infer<typeof shiftFormValuesSchema>;

export const workedHoursInput = hoursInput.refine(
  (minutes) => minutes <= MAX_SHIFT_MINUTES,
  toErrorMessage('editor.errors.tooLong'),
);

export const deliveriesInput = optionalDecimalInput.refine(
  (count = 0) => Number.isInteger(count),
  toErrorMessage('editor.errors.wholeNumber'),
);

const amountsSchema = shiftFormValuesSchema.extend({
  cashTips: optionalMoneyInput,
  cardTips: optionalMoneyInput,
  sales: optionalMoneyInput,
  categorySales: z.array(z.object({ category: z.string(), sales: optionalMoneyInput })),
  tipOut: optionalMoneyInput,
  serviceCharge: optionalMoneyInput,
  deliveries: deliveriesInput,
  distance: optionalDecimalInput,
});

/** Validates the typed text. `findTimeError` validates the times, which depend on other shifts. */
export const shiftFormSchema: z.ZodType<object, ShiftFormValues> = z.discriminatedUnion(
  'timeKind',
  [
    amountsSchema.extend({ timeKind: z.literal('clock') }),
    amountsSchema.extend({ timeKind: z.literal('duration'), hours: workedHoursInput }),
    amountsSchema.extend({
      timeKind: z.literal('unknown'),
      hours: z.union([z.literal(''), workedHoursInput], toErrorMessage('common.invalidHours')),
    }),
  ],
);
