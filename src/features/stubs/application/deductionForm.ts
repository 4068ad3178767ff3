import { z } from 'zod';

import { optionalDecimalInput, toErrorMessage } from '@/core/inputSchemas';

export const deductionFormSchema = z.object({
  deductionPercent: optionalDecimalInput.refine(
    (percent = 0) => percent <= 100,
    toErrorMessage('paycheck.deductions.tooLarge'),
  ),
});
