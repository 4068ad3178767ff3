import type { Locale } from './locale';
import { MINUS_SIGN } from './numberFormatter';

/** The largest amount that still rounds to three digits of thousands. */
const MAX_THOUSANDS = 999_499;

function formatShortNumber({ t, formatter }: Locale, units: number): string {
  if (units < 1000) return formatter.formatNumber(units);
  const scale = units > MAX_THOUSANDS ? 'millions' : 'thousands';
  const value = units / (scale === 'millions' ? 1_000_000 : 1000);
  return t(`stats.shortAmount.${scale}`, {
    value: formatter.formatNumber(value, value < 10 ? 1 : 0),
  });
}

/**
 * Formats an amount for a calendar cell or a chart column: "$204", "$1.2K", "$185K". A currency
 * symbol longer than one character is omitted. Hermes has no compact notation.
 */
export function formatShortMoney(locale: Locale, cents: number, currency: string): string {
  const units = Math.round(Math.abs(cents) / 100);
  const sign = cents < 0 && units > 0 ? MINUS_SIGN : '';
  const digits = formatShortNumber(locale, units);
  const { symbol, isPrefix } = locale.formatter.getCurrencySymbol(currency);
  if (symbol.length > 1) return sign + digits;
  return sign + (isPrefix ? symbol + digits : digits + symbol);
}
