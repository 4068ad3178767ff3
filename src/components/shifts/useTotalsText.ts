import { useTranslation } from 'react-i18next';

import type { EntryTotals } from '@/features/shiftList/application/calendarQueries';
import { useFormatter } from '@/i18n/LocaleProvider';
import { joinParts } from '@/utils/text';

/** Returns text such as "2 shifts · $204.00 earned", with one amount for each currency. */
export function useTotalsText(totals: EntryTotals | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (!totals?.amounts.length) return undefined;
  const { shiftCount, amounts } = totals;
  const amount = amounts.map(({ cents, currency }) => formatMoney(cents, currency)).join(' + ');
  return joinParts([
    shiftCount > 0 && t('common.shiftCount', { count: shiftCount }),
    t('shifts.calendar.earned', { amount }),
  ]);
}
