import { z } from 'zod';

import { currencySchema } from '@/features/jobs/domain/job.types';
import { calendarMonthSchema } from '@/utils/calendarDate';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

export const GOAL_KINDS = ['earnings', 'tips'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

export const goalSchema = z.object({
  id: recordIdSchema,
  kind: z.enum(GOAL_KINDS),
  month: calendarMonthSchema,
  currency: currencySchema,
  targetCents: centsSchema.positive(),
});
export type Goal = z.infer<typeof goalSchema>;

/** At most one goal is stored for each key. */
export type GoalKey = Pick<Goal, 'kind' | 'month' | 'currency'>;
