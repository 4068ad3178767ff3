import type { CalendarDate } from '@/utils/calendarDate';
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
