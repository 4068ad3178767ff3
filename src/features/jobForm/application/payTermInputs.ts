import { z } from 'zod';

import {
  decimalInput,
  hoursInput,
  moneyInput,
  optionalDecimalInput,
  optionalHoursInput,
  toErrorMessage,
} from '@/core/inputSchemas';
import type { TipOutRule } from '@/features/jobs/domain/job.types';
import {
  type Differential,
  distanceUnitSchema,
  termsSchema,
} from '@/features/jobs/domain/terms.types';
import { listSalesCategories } from '@/features/shifts/domain/tipOut';
import { minuteOfDaySchema, MINUTES_PER_DAY } from '@/utils/localTime';
import { recordIdSchema } from '@/utils/recordId';
import { normalizeText } from '@/utils/searchText';

const ALL_DAY = { startMinute: 0, endMinute: 0 };

/** Returns a test that an empty field passes, as does a value from `min` to `max`. */
function createRangeTest(min: number, max: number): (value: number | undefined) => boolean {
  return (value) => value === undefined || (value >= min && value <= max);
}

export const optionalTextInput = z
  .string()
  .trim()
  .transform((text) => text || undefined);

const percentInput = decimalInput.refine(
  createRangeTest(0, 100),
  toErrorMessage('jobs.errors.percentRange'),
);

export const optionalPercentInput = optionalDecimalInput.refine(
  createRangeTest(0, 100),
  toErrorMessage('jobs.errors.percentRange'),
);

/** The other fields of a group that is switched off are hidden, so they are not validated. */
const disabledGroupInput = z.object({ isEnabled: z.literal(false) }).transform(() => undefined);
const enabledShape = { isEnabled: z.literal(true) };

export const contractOvertimeInput = z.discriminatedUnion('isEnabled', [
  disabledGroupInput,
  z
    .object({
      ...enabledShape,
      dailyHours: optionalHoursInput.refine(
        createRangeTest(1, MINUTES_PER_DAY),
        toErrorMessage('jobs.errors.dailyHoursRange'),
      ),
      weeklyHours: optionalHoursInput.refine(
        createRangeTest(1, 7 * MINUTES_PER_DAY),
        toErrorMessage('jobs.errors.weeklyHoursRange'),
      ),
      multiplier: decimalInput.refine(
        createRangeTest(1, 5),
        toErrorMessage('jobs.errors.multiplierRange'),
      ),
    })
    .transform(({ dailyHours: dailyMinutes, weeklyHours: weeklyMinutes, multiplier }) => ({
      dailyMinutes,
      weeklyMinutes,
      multiplier,
    }))
    .refine(({ dailyMinutes, weeklyMinutes }) => (dailyMinutes ?? weeklyMinutes) !== undefined, {
      path: ['weeklyHours'],
      error: toErrorMessage('jobs.errors.thresholdRequired'),
    }),
]);

export const autoMealBreakInput = z.discriminatedUnion('isEnabled', [
  disabledGroupInput,
  z
    .object({
      ...enabledShape,
      minutes: decimalInput.refine(
        (minutes) => Number.isInteger(minutes) && minutes > 0,
        toErrorMessage('jobs.errors.wholeMinutes'),
      ),
      afterHours: hoursInput.refine(
        createRangeTest(1, MINUTES_PER_DAY),
        toErrorMessage('jobs.errors.dailyHoursRange'),
      ),
    })
    .transform(({ minutes, afterHours: afterMinutes }) => ({ minutes, afterMinutes }))
    .refine(({ minutes, afterMinutes }) => minutes <= afterMinutes, {
      path: ['minutes'],
      error: toErrorMessage('jobs.errors.breakTooLong'),
    }),
]);

const differentialShape = {
  ...enabledShape,
  isAllDay: z.boolean(),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
};

export const differentialInput = z
  .discriminatedUnion('isEnabled', [
    disabledGroupInput,
    z.discriminatedUnion('kind', [
      z
        .object({ ...differentialShape, kind: z.literal('flat'), amount: moneyInput })
        .transform(({ amount: amountCents, ...fields }) => ({ ...fields, amountCents })),
      z.object({
        ...differentialShape,
        kind: z.literal('pct'),
        percent: decimalInput.refine(
          createRangeTest(0, 400),
          toErrorMessage('jobs.errors.differentialRange'),
        ),
      }),
    ]),
  ])
  .refine((values) => !values || values.isAllDay || values.startMinute !== values.endMinute, {
    path: ['endMinute'],
    error: toErrorMessage('jobs.errors.emptyWindow'),
  })
  .transform((values): Differential | undefined =>
    values?.isAllDay ? { ...values, ...ALL_DAY } : values,
  );

export const commissionInput = z.discriminatedUnion('isEnabled', [
  disabledGroupInput,
  termsSchema.shape.commission.unwrap().extend({ ...enabledShape, percent: percentInput }),
]);

export const deliveryRateInput = z.discriminatedUnion('isEnabled', [
  disabledGroupInput,
  z.object({ ...enabledShape, rate: moneyInput }).transform(({ rate: rateCents }) => rateCents),
]);

/** A rate such as 0.725 has a third decimal, which other amounts may not have. */
const fractionalCentsInput = z
  .string()
  .trim()
  .regex(/^(\d{0,6}[.,]\d{1,3}|\d{0,6})$/, toErrorMessage('jobs.errors.distanceRate'))
  .transform((text) => Math.round(Number(text.replace(',', '.')) * 1000) / 10);

export const distanceInput = z.discriminatedUnion('isEnabled', [
  disabledGroupInput,
  z
    .object({ ...enabledShape, unit: distanceUnitSchema, rate: fractionalCentsInput })
    .transform(({ unit, rate: rateCents }) => ({ unit, rateCents })),
]);

const tipOutRuleShape = { id: recordIdSchema, name: z.string().trim() };

const tipOutRuleInput = z.discriminatedUnion('kind', [
  z.object({
    ...tipOutRuleShape,
    kind: z.literal('pctSales'),
    percent: percentInput,
    salesCategory: optionalTextInput,
  }),
  z.object({ ...tipOutRuleShape, kind: z.literal('pctTips'), percent: percentInput }),
  z
    .object({ ...tipOutRuleShape, kind: z.literal('fixed'), amount: moneyInput })
    .transform(({ amount: amountCents, ...fields }) => ({ ...fields, amountCents })),
]);

/** Gives "Drinks" and "drinks" one spelling, so that the editor asks for those sales once. */
function unifySalesCategories(rules: TipOutRule[]): TipOutRule[] {
  const categories = listSalesCategories(rules);
  return rules.map((rule) => {
    if (rule.kind !== 'pctSales' || rule.salesCategory === undefined) return rule;
    const normalizedCategory = normalizeText(rule.salesCategory);
    const salesCategory = categories.find((name) => normalizeText(name) === normalizedCategory);
    return { ...rule, salesCategory };
  });
}

export const tipOutRulesInput = z.array(tipOutRuleInput).transform(unifySalesCategories);
