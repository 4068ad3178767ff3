import { parseHoursInput } from '@/utils/hoursInput';
import { MAX_CENTS, parseMoneyInput, roundCents } from '@/utils/money';

import { normalizeCell } from './cellText';
import type { SeparatorRole } from './import.types';

const CURRENCY_PATTERN =
  /[a-z]{0,3}\$( ?(ca|us)\b)?|[€£₱]|^r(?= ?\d)|^s\/\.?|\b(usd|cad|eur|gbp|aud|nzd|mxn|brl|ars|clp|cop|pen|dop|php|zar|aed)\b/g;
const NEGATIVE_PATTERN = /^[-−](.*)$|^\((.*)\)$/;
const DECIMAL_PATTERN = /^(\d{1,9}([.,]\d+)?|[.,]\d+)(e[+-]?\d{1,2})?$/;
const HOUR_UNIT_PATTERN = /(hours?|heures?|horas?|hrs?|hs)\.?/;
const MINUTE_UNIT_PATTERN = / ?(minutes?|minutos?|mins?|mn|m)\.?$/;
/** A break given as a bare number is in hours up to this value, and in minutes above it. */
const MAX_BREAK_HOURS = 4;

/** Parses a non-negative number with either decimal separator and no digit grouping. */
export function parseDecimalCell(cell: string): number | undefined {
  const text = normalizeCell(cell);
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined;
}

function parseUnsignedCents(text: string, separatorRole: SeparatorRole): number | undefined {
  const result = parseMoneyInput(text);
  if (result.ok) return result.cents;
  const isGrouped = result.error === 'ambiguous' && separatorRole === 'thousands';
  // A formula's result can have more than two decimals.
  const value = parseDecimalCell(isGrouped ? text.replace(/[.,]/, '') : text);
  return value === undefined || value * 100 > MAX_CENTS ? undefined : roundCents(value * 100);
}

/** Parses an amount such as `$1,020.50`, `1 020,50 €` or `(12.00)` to signed cents. */
export function parseAmountCell(cell: string, separatorRole: SeparatorRole): number | undefined {
  const text = normalizeCell(cell).replace(CURRENCY_PATTERN, '').trim();
  const negativeMatch = NEGATIVE_PATTERN.exec(text);
  const cents = parseUnsignedCents(negativeMatch?.[1] ?? negativeMatch?.[2] ?? text, separatorRole);
  return negativeMatch && cents ? -cents : cents;
}

/** Parses `45` or `45 min`. */
export function parseMinutesCell(cell: string): number | undefined {
  const minutes = parseDecimalCell(normalizeCell(cell).replace(MINUTE_UNIT_PATTERN, ''));
  return minutes === undefined ? undefined : Math.round(minutes);
}

/** Parses `7.5`, `7:30`, `7:30:00`, `7 hrs 30 min` or `450 min` to the nearest minute. */
export function parseHoursCell(cell: string): number | undefined {
  const text = normalizeCell(cell).replace(HOUR_UNIT_PATTERN, 'h');
  const [, hours, minutes, seconds = 0] =
    /^(\d+):([0-5]\d):([0-5]\d)(?:\.\d+)?$/.exec(text) ??
    /^(\d+) ?h ?([0-5]?\d) ?m[a-z]*$/.exec(text) ??
    [];
  if (hours) return Number(hours) * 60 + Number(minutes) + Math.round(Number(seconds) / 60);
  if (MINUTE_UNIT_PATTERN.test(text)) return parseMinutesCell(text);
  return parseHoursInput(String(parseDecimalCell(text) ?? text)) ?? undefined;
}

/** Parses hours in which `7.30` and `7.3` are 7 hours and 30 minutes. */
export function parseHoursAndMinutesCell(cell: string): number | undefined {
  const hours = parseDecimalCell(cell);
  if (hours === undefined) return parseHoursCell(cell);
  return Math.floor(hours) * 60 + getHundredths(hours);
}

export function getHundredths(value: number): number {
  return Math.round(value * 100) % 100;
}

/** Parses the length of a break, such as `30`, `0.5` or `0:30`, to minutes. */
export function parseBreakLengthCell(cell: string): number | undefined {
  const isMinutes = (parseDecimalCell(cell) ?? 0) > MAX_BREAK_HOURS;
  return isMinutes ? parseMinutesCell(cell) : parseHoursCell(cell);
}
