import { groupBy, sumBy } from '@/utils/collections';
import { allocateMoney } from '@/utils/money';

import { getSupplementedCents, type PayEntry } from './engine/payEntry';

/** The part of a pay period's gross that one shift or pay item earned on one workday. */
export interface WageShare extends Pick<PayEntry, 'workday' | 'recordId'> {
  cents: number;
}

/** Divides `grossCents`, the rounded total of `entries`, so that the shares add up to it exactly. */
export function listWageShares(
  entries: readonly PayEntry[],
  grossCents: number,
  currency: string,
): WageShare[] {
  if (grossCents === 0) return [];
  const exactShares = [...groupBy(entries, (entry) => entry.workday)].flatMap(
    ([workday, dayEntries]) =>
      [...groupBy(dayEntries, (entry) => entry.recordId)].map(([recordId, recordEntries]) => ({
        workday,
        recordId,
        cents: sumBy(recordEntries, getSupplementedCents),
      })),
  );
  const exactCents = exactShares.map(({ cents }) => cents);
  const roundedCents = allocateMoney(grossCents, exactCents, currency);
  return exactShares.map((share, index) => ({ ...share, cents: roundedCents[index] ?? 0 }));
}
