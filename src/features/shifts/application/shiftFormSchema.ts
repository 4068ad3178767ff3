import { z } from 'zod';

import {
  hoursInput,
  optionalDecimalInput,
  optionalMoneyInput,
  toErrorMessage,
} from '@/core/inputSchemas';
import { roleIdSchema, tipOutRuleSchema } from '@/features/jobs/domain/job.types';
import { distanceUnitSchema } from '@/features/jobs/domain/terms.types';
import { recordIdSchema } from '@/utils/recordId';

import {
  clockTimeSchema,
  photoSchema,
  roleChangeSchema,
  tipPoolSchema,
} from '../domain/shift.types';
import { MAX_SHIFT_MINUTES } from '../domain/shiftLimits';

/** The editor's state, with amounts as typed. It accepts any text, so that a draft can hold it. */
export const shiftFormValuesSchema = z.object({
  jobId: recordIdSchema,
  roleId: roleIdSchema,
  roleChanges: z.array(roleChangeSchema),
  timeKind: z.enum(['clock', 'duration']),
  /** When `timeKind` is `duration`, only the date of its start is used. */
  clockTime: clockTimeSchema,
  hours: z.string(),
  isRestDay: z.boolean(),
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

const amountsSchema = shiftFormValuesSchema.extend({
  cashTips: optionalMoneyInput,
  cardTips: optionalMoneyInput,
  sales: optionalMoneyInput,
  categorySales: z.array(z.object({ category: z.string(), sales: optionalMoneyInput })),
  tipOut: optionalMoneyInput,
  serviceCharge: optionalMoneyInput,
  distance: optionalDecimalInput,
});

/** Validates the typed text. `findTimeError` validates the times, which depend on other shifts. */
export const shiftFormSchema: z.ZodType<object, ShiftFormValues> = z.discriminatedUnion(
  'timeKind',
  [
    amountsSchema.extend({ timeKind: z.literal('clock') }),
    amountsSchema.extend({ timeKind: z.literal('duration'), hours: workedHoursInput }),
  ],
);
