import { z } from 'zod';

import { moneyInput, toErrorMessage } from '@/core/inputSchemas';

export const goalFormSchema = z
  .object({
    target: moneyInput.pipe(z.number().positive(toErrorMessage('goals.targetNotPositive'))),
  })
  .transform(({ target }) => ({ targetCents: target }));
