import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { parseHoursInput } from '@/utils/hoursInput';
import { parseMoneyInput } from '@/utils/money';

type NumberParser = (text: string, context: z.RefinementCtx) => number;

/** A form's validation messages are translation keys. This function type-checks one. */
export function toErrorMessage(key: ParseKeys): string {
  return key;
}

function rejectInput(context: z.RefinementCtx, key: ParseKeys): never {
  context.addIssue({ code: 'custom', message: key });
  return z.NEVER;
}

function parseCents(text: string, context: z.RefinementCtx): number {
  const result = parseMoneyInput(text);
  return result.ok ? result.cents : rejectInput(context, `common.moneyErrors.${result.error}`);
}

function parseMinutes(text: string, context: z.RefinementCtx): number {
  return parseHoursInput(text) ?? rejectInput(context, 'common.invalidHours');
}

function parseDecimal(text: string, context: z.RefinementCtx): number {
  const isDecimal = /^(\d{1,9}([.,]\d{0,2})?|[.,]\d{1,2})$/.test(text);
  return isDecimal ? Number(text.replace(',', '.')) : rejectInput(context, 'common.invalidNumber');
}

/** Empty text aborts like invalid text, so that a check across fields receives only numbers. */
function createRequiredInput(parse: NumberParser): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .transform((text, context) =>
      text === '' ? rejectInput(context, 'common.required') : parse(text, context),
    );
}

function createOptionalInput(parse: NumberParser): z.ZodType<number | undefined, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? undefined : parse(text, context)));
}

export const requiredTextInput = z.string().trim().min(1, toErrorMessage('common.required'));

/** Typed money, as integer cents. */
export const moneyInput = createRequiredInput(parseCents);
export const optionalMoneyInput = createOptionalInput(parseCents);

/** Typed hours (`38.5` or `38:30`), as minutes. */
export const hoursInput = createRequiredInput(parseMinutes);
export const optionalHoursInput = createOptionalInput(parseMinutes);

/** A typed non-negative number with up to two decimals, such as a percentage. */
export const decimalInput = createRequiredInput(parseDecimal);
export const optionalDecimalInput = createOptionalInput(parseDecimal);
