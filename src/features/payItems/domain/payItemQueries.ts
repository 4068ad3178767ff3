import type { CalendarDate, DateRange } from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

import type { PayItem } from './payItem.types';

const sortNewestFirst = memoizeByIdentity((payItems: readonly PayItem[]) =>
  [...payItems].sort(
    (first, second) => compareNewestFirst(first, second) || second.createdAtMs - first.createdAtMs,
  ),
);

export function compareNewestFirst(
  first: { date: CalendarDate },
  second: { date: CalendarDate },
): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? 1 : -1;
}

/** Lists up to `limit` pay items that satisfy `isMatch`, newest first. */
export function listLatestPayItems(
  payItems: readonly PayItem[],
  limit: number,
  isMatch: (item: PayItem) => boolean,
): PayItem[] {
  const latestItems: PayItem[] = [];
  for (const item of sortNewestFirst(payItems)) {
    if (latestItems.length >= limit) break;
    if (isMatch(item)) latestItems.push(item);
  }
  return latestItems;
}

/** Returns the dates of the first and the last pay item that satisfy `isMatch`. */
export function findPayItemRange(
  payItems: readonly PayItem[],
  isMatch: (item: PayItem) => boolean,
): DateRange | undefined {
  const lastItem = sortNewestFirst(payItems).find(isMatch);
  const firstItem = sortNewestFirst(payItems).findLast(isMatch);
  return firstItem && lastItem && { start: firstItem.date, end: lastItem.date };
}
