import { z } from 'zod';

import { currencySchema } from '@/features/jobs/domain/job.types';
import { calendarMonthSchema } from '@/utils/calendarDate';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

export const goalSchema = z.object({
  id: recordIdSchema,
  kind: z.enum(['earnings', 'tips']),
  month: calendarMonthSchema,
  currency: currencySchema,
  targetCents: centsSchema.positive(),
});
export type Goal = z.infer<typeof goalSchema>;
