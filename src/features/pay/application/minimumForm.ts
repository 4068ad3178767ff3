import { z } from 'zod';

import { moneyInput, optionalMoneyInput, toErrorMessage } from '@/core/inputSchemas';

import type { MinimumAnswer } from '../domain/questions/minimumQuestion';

/** A `local` minimum below `lowestCents` would be ignored, so the form refuses it. */
export function createMinimumFormSchema(
  lowestCents: number,
): z.ZodType<MinimumAnswer, { minWage: string; minCashWage: string }> {
  return z
    .object({
      minWage: moneyInput.pipe(
        z.number().min(lowestCents, toErrorMessage('questions.minimum.belowKnown')),
      ),
      minCashWage: optionalMoneyInput,
    })
    .refine(({ minWage, minCashWage = 0 }) => minCashWage <= minWage, {
      path: ['minCashWage'],
      message: toErrorMessage('questions.minimum.cashAboveMinimum'),
    })
    .transform(({ minWage, minCashWage }) => ({
      minWageCents: minWage,
      minCashWageCents: minCashWage,
    }));
}
