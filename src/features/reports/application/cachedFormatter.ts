import type { Formatter } from '@/i18n/locale';
import { MINUS_SIGN } from '@/i18n/numberFormatter';
import { memoizeByKey } from '@/utils/memoize';
import { roundMoney } from '@/utils/money';

type MoneyFormat = Formatter['formatMoney'];

function memoizeMoneyFormat(format: MoneyFormat): MoneyFormat {
  const getCache = memoizeByKey((currency: string) =>
    memoizeByKey((cents: number) => format(cents, currency)),
  );
  return (cents, currency) => getCache(currency)(cents);
}

/**
 * Returns an equivalent of `formatter` that makes few `Intl` calls, which are slow on Hermes. Its
 * caches only grow, so it is for one document.
 */
export function createCachedFormatter(formatter: Formatter): Formatter {
  const formatWholeAmount = memoizeMoneyFormat(formatter.formatMoney);
  const formatTwoDigits = memoizeByKey((value: number) =>
    formatter.formatNumber(100 + value).slice(-2),
  );
  const getNumberCache = memoizeByKey((digitCount: number | undefined) =>
    memoizeByKey((value: number) => formatter.formatNumber(value, digitCount)),
  );

  /** Amounts rarely repeat but their whole units do, so the cents replace the last two zeros. */
  function formatMoney(exactCents: number, currency: string): string {
    const cents = roundMoney(exactCents, currency);
    if (cents < 0) return MINUS_SIGN + formatMoney(-cents, currency);
    const fractionCents = cents % 100;
    const text = formatWholeAmount(cents - fractionCents, currency);
    if (fractionCents === 0) return text;
    const index = text.lastIndexOf(formatTwoDigits(0));
    return text.slice(0, index) + formatTwoDigits(fractionCents) + text.slice(index + 2);
  }

  return {
    ...formatter,
    formatMoney,
    formatPreciseMoney: memoizeMoneyFormat(formatter.formatPreciseMoney),
    formatNumber: (value, digitCount) => getNumberCache(digitCount)(value),
    formatDuration: memoizeByKey(formatter.formatDuration),
  };
}
