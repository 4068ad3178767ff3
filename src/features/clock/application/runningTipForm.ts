import { z } from 'zod';

import { moneyInput, toErrorMessage } from '@/core/inputSchemas';

export const runningTipFormSchema = z
  .object({ amount: moneyInput.refine((cents) => cents > 0, toErrorMessage('common.required')) })
  .transform(({ amount }) => ({ amountCents: amount }));
