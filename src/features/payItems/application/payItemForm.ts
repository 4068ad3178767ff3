import type { ParseKeys } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { moneyInput, optionalHoursInput, toErrorMessage } from '@/core/inputSchemas';
import type { Job } from '@/features/jobs/domain/job.types';
import type { NumberFormatter } from '@/i18n/numberFormatter';
import { addDays } from '@/utils/calendarDate';
import { MINUTES_PER_DAY } from '@/utils/localTime';

import { PAY_ITEM_KINDS, type PayItem, type PayItemValues } from '../domain/payItem.types';
import { proposePayout } from '../domain/proposals';

/** Every pay period of a payout reads all the shifts that share it. */
const MAX_PAYOUT_DAY_COUNT = 366;

/** The form has the fields of every kind, because the user can change the kind. */
const fieldsSchema = z.object({
  kind: z.enum(PAY_ITEM_KINDS),
  jobId: z.string(),
  date: z.string(),
  amount: moneyInput.pipe(z.number().positive(toErrorMessage('payItems.errors.notPositive'))),
  hours: optionalHoursInput.refine(
    (minutes = 0) => minutes <= MINUTES_PER_DAY,
    toErrorMessage('payItems.errors.tooManyHours'),
  ),
  isDiscretionary: z.boolean(),
  start: z.string(),
  end: z.string(),
  /** Null until the user has answered. */
  isOnPaycheck: z.boolean().nullable(),
});

function toPayItemValues(
  fields: z.output<typeof fieldsSchema>,
  context: z.RefinementCtx,
): PayItemValues {
  const { kind, jobId, date, start, end, isOnPaycheck } = fields;
  const values = { jobId, date, amountCents: fields.amount };

  function rejectField(name: keyof typeof fields, message: ParseKeys): never {
    context.addIssue({ code: 'custom', path: [name], message });
    return z.NEVER;
  }

  if (kind === 'paidLeave') return { ...values, kind, minutes: fields.hours };
  if (kind === 'bonus') return { ...values, kind, isDiscretionary: fields.isDiscretionary };
  if (start > end) return rejectField('start', 'payItems.errors.startAfterEnd');
  if (addDays(start, MAX_PAYOUT_DAY_COUNT) <= end)
    return rejectField('start', 'payItems.errors.rangeTooLong');
  if (isOnPaycheck === null) return rejectField('isOnPaycheck', 'payItems.errors.unanswered');
  return { ...values, kind, start, date: end, isOnPaycheck };
}

export const payItemFormSchema = fieldsSchema.transform(toPayItemValues);
type PayItemFormValues = z.input<typeof payItemFormSchema>;
export type PayItemFormState = UseFormReturn<PayItemFormValues, unknown, PayItemValues>;

/** Where a new pay item starts. */
export type PayItemOrigin = Pick<PayItem, 'jobId' | 'date'>;

export function getPayItemFormValues(
  source: PayItem | PayItemOrigin,
  job: Job,
  payItems: readonly PayItem[],
  formatter: NumberFormatter,
): PayItemFormValues {
  const { jobId, date } = source;
  const item = 'kind' in source ? source : undefined;
  const { start, end, isOnPaycheck } =
    item?.kind === 'tipPayout' ? { ...item, end: date } : proposePayout(job, payItems, date);
  return {
    kind: item?.kind ?? 'paidLeave',
    jobId,
    date,
    amount: formatter.formatMoneyInput(item?.amountCents),
    hours: formatter.formatHoursInput(item?.kind === 'paidLeave' ? item.minutes : undefined),
    isDiscretionary: item?.kind === 'bonus' && item.isDiscretionary,
    start,
    end,
    isOnPaycheck,
  };
}
