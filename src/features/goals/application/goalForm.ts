import { z } from 'zod';

import { moneyInput, toErrorMessage } from '@/core/inputSchemas';

export const goalFormSchema = z.object({
  targetCents: moneyInput.pipe(z.number().positive(toErrorMessage('goals.targetNotPositive'))),
});
