import type { Job } from '@/features/jobs/domain/job.types';
import { getEarnings } from '@/features/pay/application/payQueries';
import { calculateTotalCents, hasRecords } from '@/features/pay/domain/earnings';
import type { PayRecords } from '@/features/pay/domain/pay.types';
import { listLatestPayItems } from '@/features/payItems/domain/payItemQueries';
import type { CurrencyAmount } from '@/features/shifts/domain/netTips';
import { listStoredMonths } from '@/features/shifts/domain/shiftsByMonth';
import {
  type CalendarDate,
  type CalendarMonth,
  getMonth,
  getMonthRange,
} from '@/utils/calendarDate';
import { groupBy, sumBy } from '@/utils/collections';

import { isPayItem, type ListEntry, type PeriodGroup } from '../domain/periodGroups';
import { listEntriesInRange, listPeriodGroups, sumEntriesByCurrency } from './shiftListQueries';

export interface EntryTotals {
  shiftCount: number;
  /** Wages plus net tips. */
  amounts: CurrencyAmount[];
}

export interface DayTotals extends EntryTotals {
  /** The day's amount as a share, from 0 to 1, of the month's highest in the same currency. */
  intensity: number;
}

export interface CalendarContent {
  monthTotals: EntryTotals;
  /** Has only the days with an entry. */
  totalsByDate: ReadonlyMap<CalendarDate, DayTotals>;
  groups: PeriodGroup[];
  hasLaterMonth: boolean;
}

function calculateIntensity(
  dayAmounts: readonly CurrencyAmount[],
  allAmounts: readonly CurrencyAmount[],
): number {
  const shares = dayAmounts.map(({ cents, currency }) => {
    const comparableAmounts = allAmounts.filter((amount) => amount.currency === currency);
    return cents / Math.max(1, ...comparableAmounts.map((amount) => amount.cents));
  });
  return Math.max(0, ...shares);
}

/** Unlike the sum of its entries, this includes the wages that a set workday moves across its ends. */
function getMonthTotals(
  jobs: readonly Job[],
  records: PayRecords,
  month: CalendarMonth,
): EntryTotals {
  const totals = [...groupBy(jobs, (job) => job.currency)]
    .map(([currency, currencyJobs]) => ({
      currency,
      earnings: getEarnings(currencyJobs, records, getMonthRange(month)),
    }))
    .filter(({ earnings }) => hasRecords(earnings) || earnings.carriedWagesCents !== 0);
  return {
    shiftCount: sumBy(totals, ({ earnings }) => earnings.shiftCount),
    amounts: totals.map(({ currency, earnings }) => ({
      currency,
      cents: calculateTotalCents(earnings),
    })),
  };
}

export function getCalendarContent(
  jobs: readonly Job[],
  records: PayRecords,
  month: CalendarMonth,
): CalendarContent {
  const sumEntries = (entries: readonly ListEntry[]): EntryTotals => ({
    shiftCount: entries.filter((entry) => !isPayItem(entry)).length,
    amounts: sumEntriesByCurrency(jobs, records, entries),
  });
  const monthEntries = listEntriesInRange(jobs, records, getMonthRange(month));
  const days = [...groupBy(monthEntries, ({ date }) => date)].map(([date, entries]) => ({
    date,
    ...sumEntries(entries),
  }));
  const allAmounts = days.flatMap(({ amounts }) => amounts);
  const latestItems = listLatestPayItems(records.payItems, 1, () => true);
  const usedMonths = [
    ...listStoredMonths(records.shiftsByMonth),
    ...latestItems.map(({ date }) => getMonth(date)),
  ];
  return {
    monthTotals: getMonthTotals(jobs, records, month),
    totalsByDate: new Map(
      days.map(({ date, ...totals }) => [
        date,
        { ...totals, intensity: calculateIntensity(totals.amounts, allAmounts) },
      ]),
    ),
    groups: listPeriodGroups(jobs, records, monthEntries),
    hasLaterMonth: usedMonths.some((usedMonth) => usedMonth > month),
  };
}
