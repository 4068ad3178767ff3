import { z } from 'zod';

import { hoursInput, moneyInput, toErrorMessage } from '@/core/inputSchemas';
import { MINUTES_PER_DAY } from '@/utils/localTime';
import { roundCents } from '@/utils/money';

export const salaryUnitSchema = z.enum(['day', 'month']);
export type SalaryUnit = z.infer<typeof salaryUnitSchema>;

const MAX_MINUTES: Record<SalaryUnit, number> = { day: MINUTES_PER_DAY, month: 400 * 60 };
const MIN_MINUTES = 60;

/** Parses the pay of a day or a month, and the hours that it covers, to an hourly rate in cents. */
export const salaryFormSchema = z
  .object({ unit: salaryUnitSchema, amount: moneyInput, hours: hoursInput })
  .superRefine(({ unit, hours: minutes }, context) => {
    if (minutes >= MIN_MINUTES && minutes <= MAX_MINUTES[unit]) return;
    const message = toErrorMessage(`jobs.salary.${unit}.hoursRange`);
    context.addIssue({ code: 'custom', path: ['hours'], message });
  })
  .transform(({ amount: amountCents, hours: minutes }) => roundCents((amountCents * 60) / minutes));
