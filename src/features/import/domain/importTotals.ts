import { calculateNetTipsCents, type CurrencyAmount } from '@/features/shifts/domain/netTips';
import type { DateRange } from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';

import type { NewRow } from './planImport';

interface ImportTotals {
  /** Absent when there are no rows. */
  range: DateRange | undefined;
  workedMinutes: number;
  netTips: CurrencyAmount[];
}

export function calculateImportTotals(rows: readonly NewRow[]): ImportTotals {
  const dates = rows.map(({ values }) => values.date).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return {
    range: start && end ? { start, end } : undefined,
    workedMinutes: sumBy(rows, (row) => row.workedMinutes),
    netTips: [...groupBy(rows, ({ job }) => job.currency)].map(([currency, currencyRows]) => ({
      currency,
      cents: sumBy(currencyRows, ({ values }) => calculateNetTipsCents(values)),
    })),
  };
}
