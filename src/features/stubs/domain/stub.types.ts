import { z } from 'zod';

import { photoSchema } from '@/features/shifts/domain/shift.types';
import { calendarDateSchema } from '@/utils/calendarDate';
import { instantSchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

/** What the user copies from the stub. An absent amount was left blank. */
const stubAmountsSchema = z.object({
  /** Includes the tips and the other pay. The rest of it is wages. */
  grossCents: centsSchema,
  /** Tips paid on this check. Absent means unknown, not 0. */
  tipsOwedCents: centsSchema.optional(),
  /** Tips already taken home, which the stub lists for tax. */
  tipsReceivedCents: centsSchema.optional(),
  /** Pay that is not for worked time and that the user has not logged. */
  otherPayCents: centsSchema.optional(),
  workedMinutes: z.int().min(0).optional(),
  overtimeMinutes: z.int().min(0).optional(),
  netCents: centsSchema.optional(),
});
export type StubAmounts = z.infer<typeof stubAmountsSchema>;

/** One pay stub. It keeps both dates, so a change of pay schedule cannot move it. */
export const stubSchema = stubAmountsSchema.extend({
  id: recordIdSchema,
  jobId: recordIdSchema,
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  /** The tips in the gross of a version 1 stub, until the user types them as owed or received. */
  unclassifiedTipsCents: centsSchema.optional(),
  /** True when the user never got the tips that exceed the logged ones. Absent until answered. */
  disputesTips: z.boolean().optional(),
  /** True when `otherPayCents` is the period's logged leave or bonus. Absent until answered. */
  isOtherPayLogged: z.boolean().optional(),
  photos: z.array(photoSchema),
  createdAtMs: instantSchema,
});
export type Stub = z.infer<typeof stubSchema>;
