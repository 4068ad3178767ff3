import { z } from 'zod';

/** 999,999,999.99 in the job's currency, which leaves room for sums within a safe integer. */
export const MAX_CENTS = 99_999_999_999;

/** Integer hundredths of the job's currency. */
export const centsSchema = z.int().min(0).max(MAX_CENTS);

type MoneyInputError = 'invalid' | 'ambiguous' | 'negative' | 'tooLarge';
type MoneyInputResult = { ok: true; cents: number } | { ok: false; error: MoneyInputError };

const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses an amount with either decimal separator and optional digit grouping. `1.234` is rejected
 * as ambiguous, because its separator could be either kind.
 */
export function parseMoneyInput(input: string): MoneyInputResult {
  const text = input.trim();
  if (!/\d/.test(text)) return { ok: false, error: 'invalid' };
  if (/^[-−]/.test(text)) return { ok: false, error: 'negative' };
  if (AMBIGUOUS_PATTERN.test(text)) return { ok: false, error: 'ambiguous' };

  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [, units = '', fraction = ''] = match;
    const cents = Number(units.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    return cents > MAX_CENTS ? { ok: false, error: 'tooLarge' } : { ok: true, cents };
  }
  return { ok: false, error: 'invalid' };
}

/**
 * Rounds to whole cents, with a half going away from zero. The tolerance absorbs binary
 * floating-point error, which can leave an exact half just below 0.5.
 */
export function roundCents(exactCents: number): number {
  const magnitude = Math.floor(Math.abs(exactCents) + 0.5 + 1e-7);
  return exactCents < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** The ISO 4217 currencies that have no minor unit. */
const WHOLE_UNIT_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

/** Returns the smallest amount that can be paid in `currency`: 1, or 100 with no minor unit. */
export function getCurrencyUnitCents(currency: string): number {
  return WHOLE_UNIT_CURRENCIES.has(currency) ? 100 : 1;
}

/** Rounds to the smallest unit of `currency`, with a half going away from zero. */
export function roundMoney(exactCents: number, currency: string): number {
  const unitCents = getCurrencyUnitCents(currency);
  return roundCents(exactCents / unitCents) * unitCents;
}

/**
 * Rounds `exactParts` so that they add up to `totalCents`. Each gets the step in the rounded running
 * total, and the last that is not 0 also takes any difference between their sum and `totalCents`.
 */
export function allocateMoney(
  totalCents: number,
  exactParts: readonly number[],
  currency: string,
): number[] {
  const lastIndex = exactParts.findLastIndex((cents) => cents !== 0);
  let exactSumCents = 0;
  let allocatedCents = 0;
  return exactParts.map((cents, index) => {
    exactSumCents += cents;
    const runningCents = index >= lastIndex ? totalCents : roundMoney(exactSumCents, currency);
    const partCents = runningCents - allocatedCents;
    allocatedCents = runningCents;
    return partCents;
  });
}
