import { z } from 'zod';

import { calendarDateSchema } from '@/utils/calendarDate';
import { instantSchema } from '@/utils/localTime';
import { centsSchema } from '@/utils/money';
import { recordIdSchema } from '@/utils/recordId';

const payItemShape = {
  id: recordIdSchema,
  jobId: recordIdSchema,
  date: calendarDateSchema,
  amountCents: centsSchema,
  createdAtMs: instantSchema,
  updatedAtMs: instantSchema,
};

/** Money that belongs to a job and a date, but to no shift. */
export const payItemSchema = z.discriminatedUnion('kind', [
  z.object({ ...payItemShape, kind: z.literal('paidLeave'), minutes: z.int().min(0).optional() }),
  z.object({
    ...payItemShape,
    kind: z.literal('bonus'),
    /** A gift, which counts toward neither the minimum nor the regular rate. */
    isDiscretionary: z.boolean(),
  }),
  z.object({
    ...payItemShape,
    kind: z.literal('tipPayout'),
    /** The first day of the shifts that earned it. `date` is the last. */
    start: calendarDateSchema,
    isOnPaycheck: z.boolean(),
  }),
]);
export type PayItem = z.infer<typeof payItemSchema>;

export const PAY_ITEM_KINDS = ['paidLeave', 'bonus', 'tipPayout'] as const;

type EditableFields<Item> = Item extends PayItem
  ? Omit<Item, 'id' | 'createdAtMs' | 'updatedAtMs'>
  : never;
/** The fields that a user can edit. */
export type PayItemValues = EditableFields<PayItem>;
