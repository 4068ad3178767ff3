import type { Job } from '@/features/jobs/domain/job.types';
import type { PayItem } from '@/features/payItems/domain/payItem.types';
import {
  type CalendarMonth,
  type DateRange,
  isDateInRange,
  listMonths,
  toEpochDay,
} from '@/utils/calendarDate';
import { memoizeByIdentity } from '@/utils/memoize';

function getCoveredRange(item: PayItem): DateRange {
  return { start: item.kind === 'tipPayout' ? item.start : item.date, end: item.date };
}

const indexByMonth = memoizeByIdentity((payItems: readonly PayItem[]) => {
  const itemsByMonth = new Map<CalendarMonth, PayItem[]>();
  for (const item of payItems) {
    for (const month of listMonths(getCoveredRange(item))) {
      itemsByMonth.set(month, [...(itemsByMonth.get(month) ?? []), item]);
    }
  }
  return itemsByMonth;
});

/** Lists the pay items of `job` that are dated in `range`, and the payouts that cover part of it. */
export function listOverlappingPayItems(
  job: Job,
  payItems: readonly PayItem[],
  range: DateRange,
): PayItem[] {
  const itemsByMonth = indexByMonth(payItems);
  const candidates = new Set(listMonths(range).flatMap((month) => itemsByMonth.get(month) ?? []));
  return [...candidates].filter(
    (item) =>
      item.jobId === job.id && item.date >= range.start && getCoveredRange(item).start <= range.end,
  );
}

/** Lists the pay items of `job` that are dated in `range`, oldest first. */
export function listDatedPayItems(
  job: Job,
  payItems: readonly PayItem[],
  range: DateRange,
): PayItem[] {
  return listOverlappingPayItems(job, payItems, range)
    .filter(({ date }) => isDateInRange(date, range))
    .sort((first, second) => toEpochDay(first.date) - toEpochDay(second.date));
}
