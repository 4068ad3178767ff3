import { useTranslation } from 'react-i18next';

import type { CurrencyAmount } from '@/features/shifts/domain/netTips';
import { useFormatter } from '@/i18n/LocaleProvider';
import { joinParts } from '@/utils/text';

/** Returns text such as "2 shifts · $204.00 net tips", with one amount for each currency. */
export function useTipsSummary(shiftCount: number, netTips: readonly CurrencyAmount[]): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amount = netTips.map(({ cents, currency }) => formatMoney(cents, currency)).join(' + ');
  return joinParts([
    t('common.shiftCount', { count: shiftCount }),
    t('shifts.calendar.netTips', { amount }),
  ]);
}
