import { z } from 'zod';

import { calendarDateSchema } from '@/utils/calendarDate';
import { instantSchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

/** The figures on one pay stub. It keeps both dates, so a change of pay schedule cannot move it. */
export const stubSchema = z.object({
  id: recordIdSchema,
  jobId: recordIdSchema,
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  grossCents: centsSchema,
  /** Tips that `grossCents` includes. */
  includedTipsCents: centsSchema.optional(),
  /** Pay in `grossCents` that is not for worked time, such as paid days off or a bonus. */
  otherPayCents: centsSchema.optional(),
  workedMinutes: z.int().min(0).optional(),
  overtimeMinutes: z.int().min(0).optional(),
  createdAtMs: instantSchema,
});
export type Stub = z.infer<typeof stubSchema>;

/** What the user copies from the stub. */
export type StubAmounts = Pick<
  Stub,
  'grossCents' | 'includedTipsCents' | 'otherPayCents' | 'workedMinutes' | 'overtimeMinutes'
>;
