import type { TFunction } from 'i18next';

import type { DeviceLocale } from '@/core/deviceLocale.types';
import { memoizeByKey } from '@/utils/memoize';
import { getCurrencyUnitCents, roundMoney } from '@/utils/money';

export const MINUS_SIGN = '\u2212';
const MAX_RATE_DIGIT_COUNT = 8;

export interface NumberFormatter {
  /** "$1,234.50", "−$12.80" or "¥8,242" */
  formatMoney(cents: number, currency: string): string;
  /** "+$5.00", "−$10.00" or "$0.00" */
  formatSignedMoney(cents: number, currency: string): string;
  /** "$1,235" */
  formatWholeMoney(cents: number, currency: string): string;
  /** "$7.25", or "$7.8333" for a rate with a fraction of a cent. */
  formatPreciseMoney(cents: number, currency: string): string;
  /** "$20.52/h" */
  formatHourlyRate(cents: number, currency: string): string;
  getCurrencySymbol(currency: string): { symbol: string; isPrefix: boolean };
  /** "1234.50", the text of a money field. It is empty for undefined. */
  formatMoneyInput(cents: number | undefined): string;
  /** "2.5", the text of a number field. It is empty for undefined. */
  formatDecimalInput(value: number | undefined): string;
  /** "38.5", or "38:20" when two decimals would not be exact. It is empty for undefined. */
  formatHoursInput(minutes: number | undefined): string;
  formatNumber(value: number, maximumFractionDigits?: number): string;
  /** "2.5%" for 2.5 */
  formatPercent(percent: number, maximumFractionDigits?: number): string;
  /** "7 h 30 min", "8 h" or "15 min" */
  formatDuration(minutes: number): string;
  /** "+30 min", "−5 h" or "0 h" */
  formatSignedDuration(minutes: number): string;
}

function getFractionDigitCount(currency: string): number {
  return getCurrencyUnitCents(currency) === 1 ? 2 : 0;
}

export function createNumberFormatter(
  { languageTag, decimalSeparator }: DeviceLocale,
  t: TFunction,
): NumberFormatter {
  function createCurrencyFormat(
    currency: string,
    minimumFractionDigits: number,
    maximumFractionDigits = minimumFractionDigits,
  ): Intl.NumberFormat {
    return new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
  }
  const getMoneyFormat = memoizeByKey((currency: string) =>
    createCurrencyFormat(currency, getFractionDigitCount(currency)),
  );
  const getWholeMoneyFormat = memoizeByKey((currency: string) => createCurrencyFormat(currency, 0));
  const getPreciseMoneyFormat = memoizeByKey((currency: string) =>
    createCurrencyFormat(currency, getFractionDigitCount(currency), MAX_RATE_DIGIT_COUNT),
  );
  const getNumberFormat = memoizeByKey(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { maximumFractionDigits }),
  );
  const getPercentFormat = memoizeByKey(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(languageTag, { style: 'percent', maximumFractionDigits }),
  );

  function formatWithMinus(format: Intl.NumberFormat, value: number): string {
    return (value < 0 ? MINUS_SIGN : '') + format.format(Math.abs(value));
  }

  function formatMoney(cents: number, currency: string): string {
    return formatWithMinus(getMoneyFormat(currency), roundMoney(cents, currency) / 100);
  }

  function formatNumber(value: number, maximumFractionDigits = 2): string {
    return formatWithMinus(getNumberFormat(maximumFractionDigits), value);
  }

  function formatDecimalInput(value: number | undefined): string {
    return value === undefined ? '' : String(value).replace('.', decimalSeparator);
  }

  const formatHourCount = memoizeByKey((hourCount: number) => formatNumber(hourCount));

  function formatDuration(totalMinutes: number): string {
    if (totalMinutes < 0) return MINUS_SIGN + formatDuration(-totalMinutes);
    const hours = formatHourCount(Math.floor(totalMinutes / 60));
    const minutes = totalMinutes % 60;
    if (minutes === 0) return t('common.hours', { hours });
    return totalMinutes < 60
      ? t('common.minutes', { minutes })
      : t('common.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatMoney,
    formatSignedMoney: (cents, currency) => (cents > 0 ? '+' : '') + formatMoney(cents, currency),
    formatWholeMoney: (cents, currency) =>
      formatWithMinus(getWholeMoneyFormat(currency), Math.round(cents / 100)),
    formatPreciseMoney: (cents, currency) =>
      formatWithMinus(getPreciseMoneyFormat(currency), cents / 100),
    formatHourlyRate: (cents, currency) =>
      t('common.perHour', { amount: formatMoney(cents, currency) }),
    getCurrencySymbol(currency) {
      const [prefix = '', suffix = ''] = getWholeMoneyFormat(currency)
        .format(1)
        .split(formatNumber(1));
      return { symbol: (prefix + suffix).trim(), isPrefix: prefix !== '' };
    },
    formatMoneyInput: (cents) =>
      cents === undefined ? '' : (cents / 100).toFixed(2).replace('.', decimalSeparator),
    formatDecimalInput,
    formatHoursInput(minutes) {
      if (minutes === undefined) return '';
      if (minutes % 3 === 0) return formatDecimalInput(minutes / 60);
      return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
    },
    formatNumber,
    formatPercent: (percent, maximumFractionDigits = 2) =>
      formatWithMinus(getPercentFormat(maximumFractionDigits), percent / 100),
    formatDuration,
    formatSignedDuration: (minutes) => (minutes > 0 ? '+' : '') + formatDuration(minutes),
  };
}
